import { useTranslation } from "react-i18next";
import {
  Card,
  Column,
  Header,
  HeroCard,
  Icon,
  IconTile,
  Row,
  Screen,
  ScrollContent,
  Text,
} from "../../../components/ui";

const TOPICS = [
  { key: "noAds", icon: "ban-outline", tone: "success" },
  { key: "stored", icon: "folder-outline", tone: "primary" },
  { key: "classmates", icon: "school-outline", tone: "review" },
  { key: "teachers", icon: "easel-outline", tone: "warning" },
  { key: "parents", icon: "people-outline", tone: "review" },
  { key: "transit", icon: "lock-closed-outline", tone: "success" },
  { key: "control", icon: "options-outline", tone: "primary" },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation("profile");
  return (
    <Screen isBannerHidden header={<Header title={t("privacy.title")} />}>
      <ScrollContent>
        <HeroCard>
          <Icon name="shield-checkmark" size={32} color="highlight" />
          <Text variant="title" color="onHero">
            {t("privacy.headline")}
          </Text>
        </HeroCard>
        {TOPICS.map(({ key, icon, tone }) => (
          <Card key={key}>
            <Row gap="md" align="flex-start">
              <IconTile name={icon} tone={tone} />
              <Column isFlexible gap="xxs">
                <Text role="heading" variant="subtitle">
                  {t(`privacy.${key}.title`)}
                </Text>
                <Text color="muted">{t(`privacy.${key}.text`)}</Text>
              </Column>
            </Row>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
