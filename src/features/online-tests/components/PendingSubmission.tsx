import { AppError } from "@tarang/domain/common";
import type { Attempt } from "@tarang/domain/online-tests";
import { useTranslation } from "react-i18next";
import { EmptyState, ErrorState, Header, Screen, ScrollContent } from "../../../components/ui";
import { formatTime } from "../../../lib/format";
import { useIsOnline } from "../../../lib/network";
import { useOutbox } from "../../../lib/outbox";
import { useAnswerOutbox, useUnsentSubmission } from "../hooks/answerOutbox";

interface PendingSubmissionProps {
  attempt: Attempt;
  isTimeUp: boolean;
}

/** Shown from Submit, or the deadline, until the server has scored the attempt. */
export function PendingSubmission({ attempt, isTimeUp }: PendingSubmissionProps) {
  const { t } = useTranslation("onlineTests");
  const isOnline = useIsOnline();
  const outbox = useOutbox();
  const { withdrawSubmission } = useAnswerOutbox(attempt.testId);
  const submission = useUnsentSubmission(attempt.testId);
  const state = `${isTimeUp ? "timeUp" : "requested"}${isOnline ? "Online" : "Offline"}` as const;
  return (
    <Screen isBannerHidden header={<Header title={attempt.testTitle} />}>
      <ScrollContent>
        {submission?.errorCode ? (
          <ErrorState
            error={new AppError(submission.errorCode)}
            onRetry={() => outbox.retry(submission.id)}
          />
        ) : (
          <EmptyState
            illustration={isOnline ? "pendulum" : "magnet"}
            title={t(`submitting.${state}.title`)}
            message={t(`submitting.${state}.message`, { time: formatTime(attempt.deadline) })}
            action={
              state === "requestedOffline"
                ? { label: t("leave.cancel"), variant: "secondary", onPress: withdrawSubmission }
                : undefined
            }
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
