import type { ParentLink } from "@tarang/domain/auth";
import { MAX_PARENT_COUNT } from "@tarang/domain/parents";
import { useTranslation } from "react-i18next";
import {
  Button,
  Header,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  Text,
} from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { combineQueries } from "../../../lib/query";
import { showToast } from "../../../lib/toast";
import { LinkCodeCard } from "../components/LinkCodeCard";
import { LinkRow } from "../components/LinkRow";
import { useLinkCode, useLinkedParents, useRegenerateLinkCode } from "../hooks/links";

function RegenerateButton() {
  const { t } = useTranslation("parents");
  const confirm = useConfirm();
  const regenerate = useRegenerateLinkCode();

  async function confirmRegeneration() {
    const isConfirmed = await confirm({
      title: t("regenerate.title"),
      message: t("regenerate.message"),
      confirmLabel: t("regenerate.confirm"),
    });
    if (!isConfirmed) return;
    regenerate.mutate(undefined, { onSuccess: () => showToast(t("regenerate.done")) });
  }

  return (
    <Button
      variant="ghost"
      size="medium"
      icon="refresh"
      label={t("regenerate.action")}
      isLoading={regenerate.isPending}
      onPress={confirmRegeneration}
    />
  );
}

function ParentList({ links }: { links: ParentLink[] }) {
  const { t } = useTranslation("parents");
  return (
    <Section title={t("linked.section", { linkedCount: links.length, limit: MAX_PARENT_COUNT })}>
      <ListCard>
        {links.map((link) => (
          <LinkRow key={link.id} link={link} />
        ))}
        {links.length === 0 && (
          <ListRow
            icon="people-outline"
            title={t("linked.emptyTitle")}
            subtitle={t("linked.emptyMessage")}
          />
        )}
      </ListCard>
      <Text variant="caption" color="muted">
        {t("linked.privacy")}
      </Text>
    </Section>
  );
}

export function LinkedParentsScreen() {
  const { t } = useTranslation("parents");
  const query = combineQueries({ linkCode: useLinkCode(), links: useLinkedParents() });
  return (
    <Screen header={<Header title={t("linked.title")} />}>
      <QueryView query={query} skeleton={<ListSkeleton hasHero rowCount={2} />}>
        {({ linkCode, links }) => (
          <ScrollContent onRefresh={query.refetch}>
            <LinkCodeCard code={linkCode.code} />
            <RegenerateButton />
            <ParentList links={links} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
