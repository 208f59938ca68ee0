import { PURGE_DELAY_DAYS } from "@tarang/domain/profile";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Column,
  Footer,
  Icon,
  IconTile,
  Row,
  ScrollContent,
  Section,
  Text,
  type IconName,
} from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import type { Tone } from "../../../theme";
import { useAccount } from "../../auth";
import { useCurrentBatches } from "../../courses";

function ConsequenceList({
  title,
  icon,
  tone,
  items,
}: {
  title: string;
  icon: IconName;
  tone: Tone;
  items: string[];
}) {
  return (
    <Section title={title}>
      <Card>
        {items.map((item) => (
          <Row key={item} gap="md" align="flex-start">
            <Icon name={icon} color={tone} size={22} />
            <Text isFlexible>{item}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function DeletionSummary({
  isPending,
  onContinue,
}: {
  isPending: boolean;
  onContinue: () => void;
}) {
  const { t } = useTranslation("profile");
  const { role } = useAccount();
  const confirm = useConfirm();
  const batchCount = useCurrentBatches().data?.length ?? 0;
  const batchWarning =
    role === "teacher" && batchCount > 0
      ? t("deletion.runningBatches", { count: batchCount })
      : null;

  async function confirmAndContinue() {
    const isConfirmed =
      batchWarning === null ||
      (await confirm({
        title: t("deletion.endBatchesTitle"),
        message: batchWarning,
        confirmLabel: t("deletion.endBatches"),
        isDestructive: true,
      }));
    if (isConfirmed) onContinue();
  }

  return (
    <>
      <ScrollContent>
        <Column align="center" gap="sm">
          <IconTile name="trash-outline" tone="danger" size={64} />
          <Text role="heading" variant="title" align="center">
            {t("deletion.headline")}
          </Text>
          <Text color="muted" align="center">
            {t("deletion.intro", { days: PURGE_DELAY_DAYS })}
          </Text>
        </Column>
        {batchWarning && <Banner tone="danger" icon="warning-outline" message={batchWarning} />}
        <ConsequenceList
          title={t("deletion.goes")}
          icon="close-circle-outline"
          tone="danger"
          items={[t("deletion.account"), t(`deletion.${role}`)]}
        />
        <ConsequenceList
          title={t("deletion.stays")}
          icon="checkmark-circle-outline"
          tone="success"
          items={[t("deletion.aggregates"), t("deletion.payments")]}
        />
        {role === "student" && (
          <Banner tone="warning" icon="wallet-outline" message={t("deletion.noRefund")} />
        )}
      </ScrollContent>
      <Footer>
        <Button
          variant="danger"
          label={t("deletion.sendCode")}
          isLoading={isPending}
          onPress={confirmAndContinue}
        />
      </Footer>
    </>
  );
}
