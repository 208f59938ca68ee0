import type { Material } from "@tarang/domain/material";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { useAppNavigation } from "../../../lib/navigation";
import { showToast } from "../../../lib/toast";
import { useRemoveMaterial } from "../hooks/materials";

interface MaterialMenuProps {
  material: Material;
  isInRow?: boolean;
  onRemoved?: () => void;
}

/** The teacher's actions on one material. */
export function MaterialMenu({ material, isInRow, onRemoved }: MaterialMenuProps) {
  const { t } = useTranslation(["material", "common"]);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const remove = useRemoveMaterial(() => {
    showToast(t("remove.done"));
    onRemoved?.();
  });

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
