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
import type { Action } from "../../../lib/query";
import { showToast } from "../../../lib/toast";

interface CourseFormProps<Result> {
  course?: Course;
  saveCourse: Action<CourseDetails, Result>;
  onSaved: (result: Result) => void;
}

export function CourseForm<Result>({ course, saveCourse, onSaved }: CourseFormProps<Result>) {
  const { t } = useTranslation("courses");
  const { control, formState, handleSubmit } = useSchemaForm(courseFormSchema, {
    title: course?.title ?? "",
    description: course?.description ?? "",
    priceMinor: course ? toRupeesText(course.priceMinor) : "",
    published: course?.published ?? true,
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const submit = handleSubmit((details) =>
    saveCourse.mutate(details, {
      onSuccess(result) {
        showToast(t("courseEditor.saved"));
        allowLeaving();
        onSaved(result);
      },
    }),
  );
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
        <Button label={t("courseEditor.save")} isLoading={saveCourse.isPending} onPress={submit} />
      </Footer>
    </>
  );
}
