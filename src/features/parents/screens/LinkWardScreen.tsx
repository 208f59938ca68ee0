import type { ParentLink } from "@tarang/domain/auth";
import { linkWardContract } from "@tarang/domain/parents";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  Card,
  Footer,
  FormTextField,
  Header,
  ListCard,
  Pill,
  Row,
  Screen,
  ScrollContent,
  Section,
  Text,
} from "../../../components/ui";
import { describeError } from "../../../i18n";
import { useSchemaForm } from "../../../lib/form";
import { useAppNavigation } from "../../../lib/navigation";
import { showToast } from "../../../lib/toast";
import { fontFamilies, spacing, typography } from "../../../theme";
import { selectedWardStore, useWardLinks } from "../../auth";
import { LinkRow } from "../components/LinkRow";
import { useLinkWard } from "../hooks/links";

const STEPS = ["openProfile", "readCode", "enterCode"] as const;
/** Leaves room for the spaces of a pasted code. */
const MAX_INPUT_LENGTH = 16;

function Instructions() {
  const { t } = useTranslation("parents");
  return (
    <Card>
      <Text role="heading" variant="subtitle">
        {t("link.stepsTitle")}
      </Text>
      {STEPS.map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <Row justify="center" style={styles.stepNumber}>
            <Pill label={String(index + 1)} />
          </Row>
          <Text isFlexible>{t(`link.steps.${step}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function LinkWardScreen() {
  const { t } = useTranslation("parents");
  const navigation = useAppNavigation();
  const form = useSchemaForm(linkWardContract.input, { code: "" });
  const linkWard = useLinkWard();
  const links = useWardLinks().data ?? [];

  function showWard({ studentId, studentName }: ParentLink) {
    showToast(t("link.done", { name: studentName }));
    selectedWardStore.set(studentId);
    navigation.popTo("Tabs", { screen: "HomeTab" });
  }

  const submit = form.handleSubmit((input) => linkWard.mutate(input, { onSuccess: showWard }));
  return (
    <Screen header={<Header title={t("link.title")} />}>
      <ScrollContent>
        <FormTextField
          control={form.control}
          name="code"
          label={t("link.codeLabel")}
          hint={t("link.codeHint")}
          error={linkWard.error ? describeError(linkWard.error) : undefined}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_INPUT_LENGTH}
          returnKeyType="done"
          onChangeText={() => linkWard.isError && linkWard.reset()}
          onSubmitEditing={() => void submit()}
          style={styles.code}
        />
        <Instructions />
        {links.length > 0 && (
          <Section title={t("link.wards")}>
            <ListCard>
              {links.map((link) => (
                <LinkRow key={link.id} link={link} />
              ))}
            </ListCard>
          </Section>
        )}
      </ScrollContent>
      <Footer>
        <Button label={t("link.action")} isLoading={linkWard.isPending} onPress={submit} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepNumber: { minWidth: spacing.xxl },
  code: {
    fontFamily: fontFamilies.bold,
    fontSize: typography.titleLarge.fontSize,
    letterSpacing: spacing.sm,
    textAlign: "center",
  },
});
