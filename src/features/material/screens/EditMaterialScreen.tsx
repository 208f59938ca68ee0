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
import {
  useAppNavigation,
  useUnsavedChangesGuard,
  type ScreenProps,
} from "../../../lib/navigation";
import { showToast } from "../../../lib/toast";
import { useMaterial, useOwnChapters, useUpdateMaterial } from "../hooks/materials";

function DetailsForm({ material: { id, batchId, title, chapter } }: { material: Material }) {
  const { t } = useTranslation(["material", "common"]);
  const navigation = useAppNavigation();
  const update = useUpdateMaterial(id);
  const ownChapters = useOwnChapters(batchId);
  const { control, handleSubmit, formState } = useSchemaForm(materialDetailsSchema, {
    title,
    chapter,
  });
  const { field } = useController({ control, name: "chapter" });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  function finishEditing() {
    showToast(t("edit.done"));
    allowLeaving();
    navigation.goBack();
  }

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
