import type { OnlineTest } from "@tarang/domain/online-tests";
import { useTranslation } from "react-i18next";
import { Button, Footer, Row } from "../../../components/ui";
import { formatTimeSpan } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useIsOnline } from "../../../lib/network";
import { useRemainingSec } from "../hooks/clock";
import { useStartAttempt } from "../hooks/papers";

function WaitingButton({ test }: { test: OnlineTest }) {
  const { t } = useTranslation("onlineTests");
  const span = formatTimeSpan(useRemainingSec(test.opensAt) * 1000);
  return <Button isDisabled label={t("opensIn", { span })} onPress={() => undefined} />;
}

function StartButton({ test }: { test: OnlineTest }) {
  const { t } = useTranslation("onlineTests");
  const isOnline = useIsOnline();
  const start = useStartAttempt(test.id, test.paperVersion);
  return (
    <Button
      label={t(isOnline ? "instructions.start" : "instructions.startOffline")}
      isDisabled={!isOnline}
      isLoading={start.isPending}
      onPress={() => start.mutate()}
    />
  );
}

function MissedTestActions({ test }: { test: OnlineTest }) {
  const { t } = useTranslation("onlineTests");
  const navigation = useAppNavigation();
  return (
    <Row>
      <Button
        isFlexible
        variant="secondary"
        label={t("missed.solutions")}
        onPress={() => navigation.navigate("TestSolutions", { testId: test.id })}
      />
      <Button
        isFlexible
        label={t("missed.practise")}
        onPress={() => navigation.navigate("MistakePractice", { testId: test.id })}
      />
    </Row>
  );
}

const PHASE_ACTIONS = { upcoming: WaitingButton, open: StartButton, missed: MissedTestActions };

interface InstructionsFooterProps {
  test: OnlineTest;
  phase: keyof typeof PHASE_ACTIONS;
}

export function InstructionsFooter({ test, phase }: InstructionsFooterProps) {
  if (phase === "missed" && test.status !== "ranked") return null;
  const Actions = PHASE_ACTIONS[phase];
  return (
    <Footer>
      <Actions test={test} />
    </Footer>
  );
}
