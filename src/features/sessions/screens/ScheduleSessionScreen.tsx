import { DEFAULT_TIME_ZONE } from "@tarang/domain/common";
import {
  findOverlaps,
  listPlannedStarts,
  sessionPlanSchema,
  type SessionPlan,
} from "@tarang/domain/sessions";
import { DateTime } from "luxon";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Header, QueryView, Screen, ScrollContent } from "../../../components/ui";
import { describeFieldError } from "../../../i18n";
import { useSchemaForm } from "../../../lib/form";
import { useUnsavedChangesGuard, type ScreenProps } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import { useCapabilities } from "../../auth";
import {
  BatchField,
  CreateBatchPrompt,
  getOnlyBatchId,
  useBatch,
  useCurrentBatches,
} from "../../courses";
import { RepeatField } from "../components/RepeatField";
import { ScheduleFooter } from "../components/ScheduleFooter";
import { MeetingLinkField, SessionFields } from "../components/SessionFields";
import { useScheduleSessions, useTimetable } from "../hooks/schedule";

function createDefaultPlan(batchId: string, hasCalls: boolean): SessionPlan {
  return {
    batchId,
    title: "",
    startsAt: DateTime.fromJSDate(getServerNow()).plus({ hours: 1 }).startOf("hour").toJSDate(),
    durationMin: 60,
    repeat: null,
    meetingUrl: hasCalls ? null : "",
  };
}

function ScheduleForm({ batchId, hasCalls }: { batchId: string; hasCalls: boolean }) {
  const { t } = useTranslation(["sessions", "common"]);
  const schedule = useScheduleSessions();
  const timetable = useTimetable();
  const { control, formState, handleSubmit } = useSchemaForm(
    sessionPlanSchema,
    createDefaultPlan(batchId, hasCalls),
  );
  const { leaveWithToast } = useUnsavedChangesGuard(formState.isDirty);
  const batchField = useController({ control, name: "batchId" });
  const batch = useBatch(batchField.field.value || null).data;
  const [startsAt, durationMin, repeat] = useWatch({
    control,
    name: ["startsAt", "durationMin", "repeat"],
  });
  const starts = listPlannedStarts({ startsAt, repeat }, batch?.timeZone ?? DEFAULT_TIME_ZONE);
  const slots = starts.map((start) => ({ startsAt: start, durationMin }));

  const submit = handleSubmit((plan) =>
    schedule.mutate(plan, {
      onSuccess: ({ sessionIds, isRepetition }) =>
        leaveWithToast(
          isRepetition
            ? t("common:savedEarlier")
            : t("form.scheduled", { count: sessionIds.length }),
        ),
    }),
  );

  return (
    <>
      <ScrollContent>
        <BatchField
          value={batchField.field.value || null}
          onChange={batchField.field.onChange}
          error={describeFieldError(batchField.fieldState.error?.message)}
        />
        <SessionFields control={control} />
        <RepeatField control={control} lastDate={batch?.endDate} />
        <MeetingLinkField control={control} hasCalls={hasCalls} />
      </ScrollContent>
      <ScheduleFooter
        label={t("form.submit", { count: Math.max(1, starts.length) })}
        overlaps={schedule.isSuccess ? [] : findOverlaps(slots, timetable)}
        error={schedule.error}
        isLoading={schedule.isPending}
        onPress={submit}
      />
    </>
  );
}

export function ScheduleSessionScreen({ route }: ScreenProps<"ScheduleSession">) {
  const { t } = useTranslation("sessions");
  const query = combineQueries({ batches: useCurrentBatches(), capabilities: useCapabilities() });
  return (
    <Screen header={<Header title={t("form.scheduleTitle")} />}>
      <QueryView query={query}>
        {({ batches, capabilities }) =>
          batches.length > 0 ? (
            <ScheduleForm
              batchId={route.params.batchId ?? getOnlyBatchId(batches) ?? ""}
              hasCalls={capabilities.hasCalls}
            />
          ) : (
            <CreateBatchPrompt />
          )
        }
      </QueryView>
    </Screen>
  );
}
