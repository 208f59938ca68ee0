import { formatMarks, sumMarks } from "@tarang/domain/online-tests";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  Banner,
  Button,
  Card,
  EmptyState,
  Footer,
  ListCard,
  ListRow,
  QueryList,
  Row,
  ScrollContent,
  StatRow,
} from "../../../components/ui";
import type { EditedTest } from "../api/drafts";
import { useAddActions } from "../hooks/addActions";
import { QuestionRow } from "./QuestionRow";
import { toLoadedQuery } from "./toLoadedQuery";

interface QuestionListProps {
  edited: EditedTest;
  publishButton: ReactNode;
  onPasteKey: () => void;
}

function PaperSummary({
  edited: { content, mode },
  onPasteKey,
}: Omit<QuestionListProps, "publishButton">) {
  const { t } = useTranslation("testBuilder");
  const { questions } = content;
  const keylessCount = questions.filter(({ answer }) => answer === "").length;
  return (
    <>
      <Card>
        <StatRow
          stats={[
            { label: t("stats.questions"), value: questions.length },
            {
              label: t("stats.marks"),
              value: formatMarks(sumMarks(questions.map(({ marks }) => marks))),
            },
            { label: t("stats.minutes"), value: content.durationMin },
          ]}
        />
      </Card>
      {mode === "locked" && <Banner icon="lock-closed-outline" message={t("editor.locked")} />}
      {keylessCount > 0 && (
        <Banner
          tone="warning"
          icon="key-outline"
          message={t("key.missingCount", { count: keylessCount })}
          action={{ label: t("keyList.paste"), onPress: onPasteKey }}
        />
      )}
    </>
  );
}

export function QuestionList({ edited, publishButton, onPasteKey }: QuestionListProps) {
  const { t } = useTranslation("testBuilder");
  const { content, mode } = edited;
  const addActions = useAddActions(content.id);
  const [isAdding, setIsAdding] = useState(false);

  if (content.questions.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="prism"
          title={t("add.emptyTitle")}
          message={t("add.emptyMessage")}
        />
        <ListCard>
          {addActions.map(({ label, description, icon, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              icon={icon}
              onPress={onPress}
            />
          ))}
        </ListCard>
      </ScrollContent>
    );
  }
  return (
    <>
      <QueryList
        layout="cards"
        query={toLoadedQuery(content.questions)}
        header={<PaperSummary edited={edited} onPasteKey={onPasteKey} />}
        renderItem={(question) => <QuestionRow edited={edited} question={question} />}
        empty={null}
      />
      <Footer>
        <Row>
          {mode !== "locked" && (
            <Button
              isFlexible
              variant="secondary"
              icon="add"
              label={t("add.short")}
              spokenLabel={t("add.title")}
              onPress={() => setIsAdding(true)}
            />
          )}
          {publishButton}
        </Row>
      </Footer>
      <ActionSheet
        title={t("add.title")}
        actions={addActions}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
