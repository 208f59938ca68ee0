import { toRupeesText } from "@tarang/domain/common";
import { courseFormSchema, type Course, type CourseDetails } from "@tarang/domain/courses";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Button,
  Footer,
  FormTextField,
  ListCard,
  ScrollContent,
  SwitchRow,
} from "../../../components/ui";
import { useSchemaForm } from "../../../lib/form";
import { useUnsavedChangesGuard } from "../../../lib/navigation";

interface CourseFormProps {
  course?: Course;
  isSaving: boolean;
  /** Calls `allowLeaving` once the course is saved. */
  onSave: (details: CourseDetails, allowLeaving: () => void) => void;
}

export function CourseForm({ course, isSaving, onSave }: CourseFormProps) {
  const { t } = useTranslation("courses");
  const { control, formState, handleSubmit } = useSchemaForm(courseFormSchema, {
    title: course?.title ?? "",
    description: course?.description ?? "",
    priceMinor: course ? toRupeesText(course.priceMinor) : "",
    published: course?.published ?? true,
  });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);
  return (
    <>
      <ScrollContent>
        <FormTextField control={control} name="title" label={t("courseEditor.titleLabel")} />
        <FormTextField
          control={control}
          name="description"
          multiline
          label={t("courseEditor.descriptionLabel")}
          hint={t("courseEditor.descriptionHint")}
        />
        <FormTextField
          control={control}
          name="priceMinor"
          prefix="₹"
          inputMode="decimal"
          label={t("courseEditor.priceLabel")}
          hint={t("courseEditor.priceHint")}
        />
        <ListCard>
          <Controller
            control={control}
            name="published"
            render={({ field }) => (
              <SwitchRow
                icon="eye-outline"
                title={t("courseEditor.publishedLabel")}
                subtitle={t("courseEditor.publishedHint")}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListCard>
      </ScrollContent>
      <Footer>
        <Button
          label={t("courseEditor.save")}
          isLoading={isSaving}
          onPress={handleSubmit((details) => onSave(details, allowLeaving))}
        />
      </Footer>
    </>
  );
}
