import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Header, Screen } from "../../../components/ui";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { PracticeRound } from "../components/PracticeRound";

export function PracticeRoundScreen({ route }: ScreenProps<"PracticeRound" | "MistakePractice">) {
  const { testId = null, chapter = null } = route.params;
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  const [roundIndex, setRoundIndex] = useState(0);
  return (
    <Screen header={<Header title={t("practice.title")} subtitle={t("practice.hint")} />}>
      <PracticeRound
        key={roundIndex}
        filter={{ testId, chapter }}
        onRestart={() => setRoundIndex(roundIndex + 1)}
        onDone={() => navigation.goBack()}
      />
    </Screen>
  );
}
