import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Column, HeroCard, Row, Text } from "../../../components/ui";
import { useAction } from "../../../lib/query";
import { showToast } from "../../../lib/toast";
import { useServices } from "../../../services";
import { createStyles, radii } from "../../../theme";

export function LinkCodeCard({ code }: { code: string }) {
  const { t } = useTranslation(["parents", "common"]);
  const styles = useStyles();
  const { sharing } = useServices();
  const characters = Array.from(code);
  const shareCode = useAction(() => sharing.shareText(t("code.shareMessage", { code })));
  const copyCode = useAction(async () => {
    await setStringAsync(code);
    showToast(t("code.copied"));
  });
  return (
    <HeroCard>
      <Column gap="xxs">
        <Text role="heading" variant="titleSmall" color="onHero">
          {t("code.title")}
        </Text>
        <Text color="onHeroMuted">{t("code.hint")}</Text>
      </Column>
      <Row accessible role="img" aria-label={`${t("code.title")}: ${characters.join(" ")}`}>
        {characters.map((character, index) => (
          <View key={index} style={styles.box}>
            <Text variant="titleLarge" color="onHero">
              {character}
            </Text>
          </View>
        ))}
      </Row>
      <Row>
        <Button
          isFlexible
          size="medium"
          variant="secondary"
          icon="copy-outline"
          label={t("code.copy")}
          onPress={() => copyCode.mutate()}
        />
        <Button
          isFlexible
          size="medium"
          variant="highlight"
          icon="share-social-outline"
          label={t("common:share")}
          onPress={() => shareCode.mutate()}
        />
      </Row>
    </HeroCard>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.heroOverlay,
  },
}));
