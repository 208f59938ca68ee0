import type { Material } from "@tarang/domain/material";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDownloadProgress } from "../../../components/attachments";
import { IconButton, ProgressRing, type IconName } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { showToast } from "../../../lib/toast";
import { MIN_TOUCH_SIZE } from "../../../theme";
import {
  useRemoveSavedMaterials,
  useSavedMaterials,
  useSaveMaterial,
} from "../hooks/savedMaterials";

function DownloadProgress({ label, fraction }: { label: string; fraction: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.ring}
    >
      <ProgressRing fraction={fraction} size={25} strokeWidth={3} />
    </View>
  );
}

interface SaveButtonProps {
  material: Material;
  variant?: "plain" | "outlined";
  /** Shown while the material is saved. */
  savedIcon?: IconName;
}

/** Saves the material for offline reading, shows the progress, and removes a saved copy. */
export function SaveButton({ material, variant = "plain", savedIcon }: SaveButtonProps) {
  const { t } = useTranslation(["material", "common"]);
  const confirm = useConfirm();
  const save = useSaveMaterial();
  const remove = useRemoveSavedMaterials();
  const fraction = useDownloadProgress(material.fileKey);
  const isSaved = useSavedMaterials().data?.some(({ id }) => id === material.id);
  const { title } = material;

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t("saved.removeTitle"),
      message: t("saved.removeMessage", { title }),
      confirmLabel: t("common:remove"),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate([material]);
  }

  if (fraction !== null)
    return <DownloadProgress label={t("saved.saving", { title })} fraction={fraction} />;
  return isSaved ? (
    <IconButton
      variant={variant}
      icon={savedIcon ?? "checkmark-circle"}
      color={savedIcon ? "muted" : "success"}
      label={t("saved.remove", { title })}
      onPress={confirmRemoval}
    />
  ) : (
    <IconButton
      variant={variant}
      icon="download-outline"
      color="accent"
      label={t("saved.save", { title })}
      onPress={() => save.mutate(material, { onSuccess: () => showToast(t("saved.done")) })}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
