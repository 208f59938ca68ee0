import type { Assignment } from "@tarang/domain/assignments";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AttachmentList } from "../../../components/attachments";
import { FormulaText } from "../../../components/formula";
import { Card, Column, Icon, Pill, Row, Text } from "../../../components/ui";
import { formatDateTime } from "../../../lib/format";

export function BriefContent({ assignment }: { assignment: Assignment }) {
  return (
    <>
      {assignment.brief ? <FormulaText text={assignment.brief} /> : null}
      <AttachmentList attachments={assignment.attachments} />
    </>
  );
}

export function BriefCard({ assignment, pill }: { assignment: Assignment; pill?: ReactNode }) {
  const { t } = useTranslation("assignments");
  return (
    <Card>
      <Row isWrapping>
        {pill}
        <Pill tone="review" label={t("marks", { count: assignment.maxMarks })} />
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {assignment.title}
        </Text>
        <Row gap="xs">
          <Icon name="calendar-outline" size={16} color="muted" />
          <Text color="muted">{t("dueAt", { time: formatDateTime(assignment.dueAt) })}</Text>
        </Row>
      </Column>
      <BriefContent assignment={assignment} />
    </Card>
  );
}
