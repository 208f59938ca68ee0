import { isPdf } from "@tarang/domain/files";
import type { Material } from "@tarang/domain/material";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatFileSize } from "../../../components/attachments";
import { ListRow, Pill } from "../../../components/ui";
import { formatDate, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";

interface MaterialRowProps {
  material: Material;
  isNew?: boolean;
  action: ReactNode;
}

export function MaterialRow({ material, isNew = false, action }: MaterialRowProps) {
  const { t } = useTranslation("material");
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={isPdf(material) ? "document-text-outline" : "image-outline"}
      tone={isPdf(material) ? "primary" : "review"}
      title={material.title}
      subtitle={joinDetails(
        t(isPdf(material) ? "typePdf" : "typeImage"),
        formatFileSize(material.sizeBytes),
        formatDate(material.updatedAt),
      )}
      trailing={isNew && <Pill label={t("new")} tone="warning" />}
      spokenStatus={isNew ? t("new") : undefined}
      action={action}
      onPress={() => navigation.navigate("Material", { materialId: material.id })}
    />
  );
}
