import type { ParentLink } from "@tarang/domain/auth";
import { useTranslation } from "react-i18next";
import { Avatar, Button, ListRow } from "../../../components/ui";
import { formatDate } from "../../../lib/format";
import { useAccount } from "../../auth";
import { useUnlink } from "../hooks/links";

/** The other side of a link, with the action that removes it. */
export function LinkRow({ link }: { link: ParentLink }) {
  const { t } = useTranslation("parents");
  const unlink = useUnlink();
  const name = useAccount().role === "parent" ? link.studentName : link.parentName;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t("linkedOn", { date: formatDate(link.createdAt) })}
      action={
        <Button
          size="small"
          variant="danger"
          label={t("unlink.action")}
          spokenLabel={`${t("unlink.action")}: ${name}`}
          isLoading={unlink.isPending}
          onPress={() => unlink.mutate(link)}
        />
      }
    />
  );
}
