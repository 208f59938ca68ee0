import { addDuration, DEFAULT_TIME_ZONE, toCalendarDate } from "@tarang/domain/common";
import { batchFormSchema, type BatchDetails } from "@tarang/domain/courses";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, DateField, Footer, FormTextField, ScrollContent } from "../../../components/ui";
import { describeFieldError } from "../../../i18n";
import { useSchemaForm } from "../../../lib/form";
import { useUnsavedChangesGuard } from "../../../lib/navigation";
import type { Action } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import { showToast } from "../../../lib/toast";

function createDefaultDetails(): BatchDetails {
  const now = getServerNow();
  return {
    name: "",
    startDate: toCalendarDate(now, DEFAULT_TIME_ZONE),
    endDate: toCalendarDate(addDuration(now, { months: 6 }), DEFAULT_TIME_ZONE),
  };
}

interface BatchFormProps<Result> {
  batch?: BatchDetails;
  saveBatch: Action<BatchDetails, Result>;
  onSaved: (result: Result) => void;
}

export function BatchForm<Result>({ batch, saveBatch, onSaved }: BatchFormProps<Result>) {
  const { t } = useTranslation("courses");
  const { name, startDate, endDate } = batch ?? createDefaultDetails();
  const { control, formState, handleSubmit } = useSchemaForm(batchFormSchema, {
    name,
    startDate,
    endDate,
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const submit = handleSubmit((details) =>
    saveBatch.mutate(details, {
      onSuccess(result) {
        showToast(t("batchEditor.saved"));
        allowLeaving();
        onSaved(result);
      },
    }),
  );
  return (
    <>
      <ScrollContent>
        <FormTextField
          control={control}
          name="name"
          label={t("batchEditor.nameLabel")}
          hint={t("batchEditor.nameHint")}
        />
        <Controller
          control={control}
          name="startDate"
          render={({ field }) => (
            <DateField
              label={t("batchEditor.startLabel")}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="endDate"
          render={({ field, fieldState }) => (
            <DateField
              label={t("batchEditor.endLabel")}
              hint={t("batchEditor.endHint")}
              error={describeFieldError(fieldState.error?.message)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ScrollContent>
      <Footer>
        <Button label={t("batchEditor.save")} isLoading={saveBatch.isPending} onPress={submit} />
      </Footer>
    </>
  );
}
