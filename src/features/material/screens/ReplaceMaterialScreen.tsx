import type { Material } from "@tarang/domain/material";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AttachmentList,
  AttachmentPicker,
  useAttachmentDrafts,
} from "../../../components/attachments";
import {
  Banner,
  Button,
  Field,
  Footer,
  Header,
  QueryView,
  Screen,
  ScrollContent,
} from "../../../components/ui";
import { useUnsavedChangesGuard, type ScreenProps } from "../../../lib/navigation";
import { useMaterial, useReplaceMaterialFile } from "../hooks/materials";

function ReplaceForm({ material }: { material: Material }) {
  const { t } = useTranslation("material");
  const drafts = useAttachmentDrafts({ kind: "material", maxCount: 1, accept: "imagesAndPdfs" });
  const replace = useReplaceMaterialFile(material, drafts);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasFile = drafts.attachments.length > 0;
  const { leaveWithToast } = useUnsavedChangesGuard(hasFile);

  const finishReplacing = () => leaveWithToast(t("replace.done"));

  function submit() {
    setIsSubmitted(true);
    if (hasFile) replace.mutate(undefined, { onSuccess: finishReplacing });
  }

  return (
    <>
      <ScrollContent>
        <Field label={t("replace.currentFile")}>
          <AttachmentList attachments={[{ ...material, name: material.title }]} />
        </Field>
        <AttachmentPicker
          drafts={drafts}
          label={t("replace.newFile")}
          error={isSubmitted && !hasFile ? t("upload.noFiles") : undefined}
        />
        <Banner icon="notifications-outline" message={t("replace.hint")} />
      </ScrollContent>
      <Footer>
        <Button
          label={t("replace.action")}
          isLoading={replace.isPending || drafts.isPreparing}
          onPress={submit}
        />
      </Footer>
    </>
  );
}

export function ReplaceMaterialScreen({ route }: ScreenProps<"ReplaceMaterial">) {
  const { t } = useTranslation("material");
  const query = useMaterial(route.params.materialId);
  return (
    <Screen header={<Header title={t("replace.action")} subtitle={query.data?.chapter} />}>
      <QueryView query={query}>{(material) => <ReplaceForm material={material} />}</QueryView>
    </Screen>
  );
}
