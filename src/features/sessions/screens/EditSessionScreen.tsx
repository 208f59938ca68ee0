import { sessionPlanSchema, type SeriesScope, type Session } from "@tarang/domain/sessions";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  ChoiceCard,
  Column,
  Field,
  Header,
  QueryView,
  Screen,
  ScrollContent,
  UnavailableState,
} from "../../../components/ui";
import { useSchemaForm } from "../../../lib/form";
import { useUnsavedChangesGuard, type ScreenProps } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { useCapabilities } from "../../auth";
import { ScheduleFooter } from "../components/ScheduleFooter";
import { MeetingLinkField, SessionFields } from "../components/SessionFields";
import {
  findOverlapsAfterMove,
  useMeetingLink,
  useTimetable,
  useUpdateSession,
} from "../hooks/schedule";
import { useSession } from "../hooks/sessions";

interface EditFormProps {
  session: Session;
  meetingUrl: string | null;
  hasCalls: boolean;
}

function EditForm({ session, meetingUrl, hasCalls }: EditFormProps) {
  const { t } = useTranslation("sessions");
  const update = useUpdateSession();
  const timetable = useTimetable();
  const [scope, setScope] = useState<SeriesScope>("one");
  const { control, formState, handleSubmit } = useSchemaForm(sessionPlanSchema, {
    batchId: session.batchId,
    title: session.title,
    startsAt: session.startsAt,
    durationMin: session.durationMin,
    repeat: null,
    meetingUrl: meetingUrl ?? (hasCalls ? null : ""),
  });
  const { leaveWithToast } = useUnsavedChangesGuard(formState.isDirty);
  const [startsAt, durationMin] = useWatch({ control, name: ["startsAt", "durationMin"] });

  const submit = handleSubmit((plan) =>
    update.mutate(
      { ...plan, sessionId: session.id, scope },
      {
        onSuccess: () => leaveWithToast(t("form.saved")),
      },
    ),
  );

  return (
    <>
      <ScrollContent>
        <SessionFields control={control} />
        <MeetingLinkField control={control} hasCalls={hasCalls} />
        {session.seriesId !== null && (
          <Field label={t("form.scope")}>
            <Column role="radiogroup" gap="sm">
              <ChoiceCard
                title={t("form.scopeOne")}
                isSelected={scope === "one"}
                onPress={() => setScope("one")}
              />
              <ChoiceCard
                title={t("form.scopeFollowing")}
                isSelected={scope === "following"}
                onPress={() => setScope("following")}
              />
            </Column>
          </Field>
        )}
      </ScrollContent>
      <ScheduleFooter
        label={t("form.saveChanges")}
        overlaps={findOverlapsAfterMove(timetable, session, { startsAt, durationMin }, scope)}
        error={update.error}
        isLoading={update.isPending}
        onPress={submit}
      />
    </>
  );
}

export function EditSessionScreen({ route }: ScreenProps<"EditSession">) {
  const { t } = useTranslation("sessions");
  const query = combineQueries({
    session: useSession(route.params.sessionId),
    link: useMeetingLink(route.params.sessionId),
    capabilities: useCapabilities(),
  });
  return (
    <Screen header={<Header title={t("form.editTitle")} />}>
      <QueryView query={query}>
        {({ session, link, capabilities }) =>
          session?.status === "scheduled" ? (
            <EditForm session={session} meetingUrl={link.url} hasCalls={capabilities.hasCalls} />
          ) : (
            <UnavailableState />
          )
        }
      </QueryView>
    </Screen>
  );
}
