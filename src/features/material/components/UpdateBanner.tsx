import type { Material } from "@tarang/domain/material";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useDownloadProgress } from "../../../components/attachments";
import { Banner } from "../../../components/ui";
import { useIsOnline } from "../../../lib/network";
import { useSaveMaterial } from "../hooks/savedMaterials";

/** Replaces the saved copy with `latest` in the background, and reports how far it is. */
export function UpdateBanner({ latest }: { latest: Material }) {
  const { t } = useTranslation("material");
  const isOnline = useIsOnline();
  const save = useSaveMaterial({ isErrorShownInline: true });
  const percent = Math.round((useDownloadProgress(latest.fileKey) ?? 0) * 100);
  const startUpdate = useEffectEvent(() => save.mutate(latest));
  useEffect(() => {
    if (isOnline) startUpdate();
  }, [isOnline, latest.fileKey]);

  if (save.isPending) {
    return <Banner icon="sync-outline" message={t("saved.updating", { percent })} />;
  }
  const retry = { label: t("saved.update"), onPress: () => save.mutate(latest) };
  return (
    <Banner
      tone="warning"
      icon="sync-outline"
      message={t("saved.outdated")}
      action={isOnline ? retry : undefined}
    />
  );
}
