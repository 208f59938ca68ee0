import { materialDetailsSchema, type Material } from "@tarang/domain/material";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Button,
  ChapterField,
  Footer,
  FormTextField,
  Header,
  QueryView,
  Screen,
  ScrollContent,
} from "../../../components/ui";
import { useSchemaForm } from "../../../lib/form";
import { useUnsavedChangesGuard, type ScreenProps } from "../../../lib/navigation";
import { useMaterial, useOwnChapters, useUpdateMaterial } from "../hooks/materials";

function DetailsForm({ material: { id, batchId, title, chapter } }: { material: Material }) {
  const { t } = useTranslation(["material", "common"]);
  const update = useUpdateMaterial(id);
  const ownChapters = useOwnChapters(batchId);
  const { control, handleSubmit, formState } = useSchemaForm(materialDetailsSchema, {
    title,
    chapter,
  });
  const { field } = useController({ control, name: "chapter" });
  const { leaveWithToast } = useUnsavedChangesGuard(formState.isDirty);

  const finishEditing = () => leaveWithToast(t("edit.done"));

  return (
    <>
      <ScrollContent>
        <FormTextField control={control} name="title" label={t("edit.titleLabel")} />
        <ChapterField value={field.value} extraChapters={ownChapters} onChange={field.onChange} />
      </ScrollContent>
      <Footer>
        <Button
          label={t("common:save")}
          isLoading={update.isPending}
          onPress={handleSubmit((details) => update.mutate(details, { onSuccess: finishEditing }))}
        />
      </Footer>
    </>
  );
}

export function EditMaterialScreen({ route }: ScreenProps<"EditMaterial">) {
  const { t } = useTranslation("material");
  const query = useMaterial(route.params.materialId);
  return (
    <Screen header={<Header title={t("edit.action")} />}>
      <QueryView query={query}>{(material) => <DetailsForm material={material} />}</QueryView>
    </Screen>
  );
}
