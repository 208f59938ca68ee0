import type { PracticeSet } from "@tarang/domain/student-performance";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  Footer,
  ListSkeleton,
  QueryView,
  ScrollContent,
} from "../../../components/ui";
import { usePracticeSet, type PracticeFilter } from "../hooks/practice";
import { PracticeQuestion } from "./PracticeQuestion";

interface RoundActions {
  onRestart: () => void;
  onDone: () => void;
}

export function PracticeRound({ filter, ...actions }: RoundActions & { filter: PracticeFilter }) {
  const query = usePracticeSet(filter);
  return (
    <QueryView query={query} skeleton={<ListSkeleton hasHero />}>
      {(practiceSet) => <QuestionSequence practiceSet={practiceSet} {...actions} />}
    </QueryView>
  );
}

function QuestionSequence(props: RoundActions & { practiceSet: PracticeSet }) {
  const { practiceSet, onRestart, onDone } = props;
  const { t } = useTranslation(["studentPerformance", "common"]);
  const [outcomes, setOutcomes] = useState<boolean[]>([]);
  const total = practiceSet.items.length;
  const item = practiceSet.items[outcomes.length];
  if (item) {
    return (
      <PracticeQuestion
        key={outcomes.length}
        item={item}
        position={outcomes.length + 1}
        total={total}
        onNext={(isSolved) => setOutcomes([...outcomes, isSolved])}
      />
    );
  }

  const solvedCount = outcomes.filter(Boolean).length;
  const remainingCount = practiceSet.totalCount - solvedCount;
  const hasRemaining = remainingCount > 0;
  return (
    <>
      <ScrollContent>
        <EmptyState
          illustration="prism"
          title={
            total === 0 ? t("practice.emptyTitle") : t("practice.doneTitle", { solvedCount, total })
          }
          message={
            hasRemaining
              ? t("practice.remaining", { count: remainingCount })
              : t("practice.allSolved")
          }
        />
      </ScrollContent>
      <Footer>
        {hasRemaining && <Button label={t("practice.again")} onPress={onRestart} />}
        <Button
          label={t("common:done")}
          variant={hasRemaining ? "secondary" : "primary"}
          onPress={onDone}
        />
      </Footer>
    </>
  );
}
