import type { Material } from "@tarang/domain/material";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { useAppNavigation, useLeaveWithToast } from "../../../lib/navigation";
import { showToast } from "../../../lib/toast";
import { useRemoveMaterial } from "../hooks/materials";

interface MaterialMenuProps {
  material: Material;
  /** Otherwise it is on the material's own screen, which a removal closes. */
  isInRow?: boolean;
}

/** The teacher's actions on one material. */
export function MaterialMenu({ material, isInRow }: MaterialMenuProps) {
  const { t } = useTranslation(["material", "common"]);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const leaveWithToast = useLeaveWithToast();
  const reportRemoval = isInRow ? showToast : leaveWithToast;
  const remove = useRemoveMaterial(() => reportRemoval(t("remove.done")));

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t("remove.title", { title: material.title }),
      message: t("remove.message"),
      confirmLabel: t("common:remove"),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(material);
  }

  return (
    <ActionMenu
      isInRow={isInRow}
      title={material.title}
      actions={[
        {
          label: t("edit.action"),
          icon: "create-outline",
          onPress: () => navigation.navigate("EditMaterial", { materialId: material.id }),
        },
        {
          label: t("replace.action"),
          icon: "swap-horizontal-outline",
          onPress: () => navigation.navigate("ReplaceMaterial", { materialId: material.id }),
        },
        {
          label: t("common:remove"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}
