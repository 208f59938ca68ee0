import { isPdf } from "@tarang/domain/files";
import type { Material } from "@tarang/domain/material";
import { useTranslation } from "react-i18next";
import { ImageGallery, PdfReader } from "../../../components/attachments";
import { Header, QueryView, Screen, Skeleton } from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { type ScreenProps } from "../../../lib/navigation";
import { useIsOnline } from "../../../lib/network";
import { useAccount } from "../../auth";
import { MaterialMenu } from "../components/MaterialMenu";
import { SaveButton } from "../components/SaveButton";
import { UpdateBanner } from "../components/UpdateBanner";
import { useMaterial } from "../hooks/materials";
import { useMarkViewed } from "../hooks/materialViews";
import { useSavedMaterials } from "../hooks/savedMaterials";

const PAGE_SKELETON_HEIGHT = 520;

function MaterialFile({ material }: { material: Material }) {
  useMarkViewed(material);
  const { fileKey, title } = material;
  return isPdf(material) ? (
    <PdfReader file={{ ...material, name: title }} />
  ) : (
    <ImageGallery images={[{ fileKey, label: title }]} />
  );
}

/** `stored` may come from the query cache, and then be older than the saved copy. */
function getLatest(stored: Material | null | undefined, savedCopy: Material | undefined) {
  if (stored === undefined) return savedCopy;
  return stored && savedCopy && savedCopy.updatedAt > stored.updatedAt ? savedCopy : stored;
}

export function MaterialScreen({ route }: ScreenProps<"Material">) {
  const { t } = useTranslation("material");
  const isTeacher = useAccount().role === "teacher";
  const isOnline = useIsOnline();
  const query = useMaterial(route.params.materialId);
  const savedMaterials = useSavedMaterials().data;
  const savedCopy = savedMaterials?.find(({ id }) => id === route.params.materialId);

  // The saved copy needs no connection, and stays on screen until a newer file has arrived.
  const latest = getLatest(query.data, savedCopy);
  const isOutdated = latest && savedCopy && latest.fileKey !== savedCopy.fileKey;
  const shown = isOutdated ? savedCopy : latest;

  function renderAction(material: Material) {
    return isTeacher ? (
      <MaterialMenu material={material} />
    ) : (
      <SaveButton material={material} variant="outlined" />
    );
  }

  return (
    <Screen
      // Reading offline is ordinary here.
      isBannerHidden={!isOnline}
      header={
        <Header
          title={latest?.title ?? t("title")}
          subtitle={joinDetails(latest?.chapter, savedCopy && t("saved.status"))}
          action={latest && renderAction(latest)}
        />
      }
      toolbar={isOutdated && <UpdateBanner latest={latest} />}
    >
      <QueryView
        query={{ ...query, data: savedMaterials && shown }}
        skeleton={<Skeleton height={PAGE_SKELETON_HEIGHT} />}
      >
        {(material) => <MaterialFile key={material.fileKey} material={material} />}
      </QueryView>
    </Screen>
  );
}
