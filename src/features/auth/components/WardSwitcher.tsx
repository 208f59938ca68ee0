import type { ParentLink } from "@tarang/domain/auth";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "../../../components/ui";
import { getFirstName } from "../../../lib/names";
import { useAppNavigation } from "../../../lib/navigation";
import { selectedWardStore, useSelectedWard } from "../hooks/selectedWard";

export function WardSwitcher({ links }: { links: ParentLink[] }) {
  const { t } = useTranslation("parents");
  const navigation = useAppNavigation();
  const selectedLink = useSelectedWard(links);
  return (
    <ChipRow>
      {links.map((link) => (
        <Chip
          key={link.id}
          label={getFirstName(link.studentName)}
          isSelected={link === selectedLink}
          onPress={() => selectedWardStore.set(link.studentId)}
        />
      ))}
      <Chip icon="add" label={t("link.title")} onPress={() => navigation.navigate("LinkWard")} />
    </ChipRow>
  );
}
