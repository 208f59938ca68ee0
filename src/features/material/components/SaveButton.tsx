import type { Material } from "@tarang/domain/material";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useDownloadProgress } from "../../../components/attachments";
import { IconButton, type IconName } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { showToast } from "../../../lib/toast";
import { MIN_TOUCH_SIZE, useColors } from "../../../theme";
import {
  useRemoveSavedMaterials,
  useSavedMaterials,
  useSaveMaterial,
} from "../hooks/savedMaterials";

const RING = { cx: 14, cy: 14, r: 11, fill: "none", strokeWidth: 3 };
const RING_LENGTH = 2 * Math.PI * RING.r;

function ProgressRing({ label, fraction }: { label: string; fraction: number }) {
  const colors = useColors();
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
      <Svg width={2 * RING.cx} height={2 * RING.cy}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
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
    return <ProgressRing label={t("saved.saving", { title })} fraction={fraction} />;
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
    transform: [{ rotate: "-90deg" }],
  },
});
