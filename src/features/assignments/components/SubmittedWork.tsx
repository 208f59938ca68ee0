import type { Submission } from "@tarang/domain/assignments";
import { useTranslation } from "react-i18next";
import { AttachmentList, RemoteImage } from "../../../components/attachments";
import { FormulaText } from "../../../components/formula";
import { Card, Column, HeroCard, Pill, Row, Section, Text } from "../../../components/ui";
import { formatDateTime, formatTimeAgo } from "../../../lib/format";

const MAX_CORRECTION_HEIGHT = 440;

export function GradeSummary({ submission }: { submission: Submission }) {
  const { t } = useTranslation("assignments");
  const { marks, maxMarks, gradedAt, feedback, corrections, attachments } = submission;
  return (
    <>
      <HeroCard>
        <Row>
          <Pill
            tone="hero"
            icon="checkmark-circle-outline"
            label={t("work.gradedAt", { time: gradedAt && formatTimeAgo(gradedAt) })}
          />
        </Row>
        <Column>
          <Row align="baseline">
            <Text variant="display" color="onHero">
              {marks}
            </Text>
            <Text variant="subtitle" color="onHeroMuted">
              {t("work.outOf", { maxMarks })}
            </Text>
          </Row>
          <Text color="onHeroMuted">{submission.assignmentTitle}</Text>
        </Column>
      </HeroCard>
      {(feedback !== null || corrections.length > 0) && (
        <Section title={t("work.feedback")}>
          <Card>
            {feedback ? <FormulaText text={feedback} /> : null}
            {corrections.map(({ originalKey, fileKey }) => (
              <RemoteImage
                key={fileKey}
                fileKey={fileKey}
                maxHeight={MAX_CORRECTION_HEIGHT}
                label={t("work.correction", {
                  number: attachments.findIndex((file) => file.fileKey === originalKey) + 1,
                })}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function SubmittedWork({ submission }: { submission: Submission }) {
  const { t } = useTranslation("assignments");
  return (
    <Section title={t("work.title")}>
      <Card>
        <Row>
          <Text isFlexible variant="caption" color="muted">
            {t("submittedAt", { time: formatDateTime(submission.submittedAt) })}
          </Text>
          {submission.late && <Pill tone="warning" label={t("status.late")} />}
        </Row>
        <AttachmentList attachments={submission.attachments} />
        {submission.comment ? <Text>{submission.comment}</Text> : null}
      </Card>
    </Section>
  );
}
