import {
  admitHandContract,
  lowerAllHandsContract,
  muteAllContract,
  type HandRaise,
} from "@tarang/domain/live-class";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Button,
  IconTile,
  ListRow,
  QueryList,
  Row,
  ScreenMargin,
} from "../../../components/ui";
import { useCallableAction, type QueryState } from "../../../lib/query";
import { PanelHint } from "./PanelHint";

interface HandsPanelProps {
  sessionId: string;
  queue: QueryState<HandRaise[]>;
}

export function HandsPanel({ sessionId, queue }: HandsPanelProps) {
  const { t } = useTranslation("liveClass");
  const admit = useCallableAction(admitHandContract);
  const muteAll = useCallableAction(muteAllContract);
  const lowerAll = useCallableAction(lowerAllHandsContract);
  const waitingHands = queue.data?.filter((hand) => hand.state === "raised") ?? [];

  function renderHand(hand: HandRaise) {
    const { studentId, studentName } = hand;
    if (hand.state === "admitted") {
      const leading = <IconTile name="mic" tone="success" />;
      return <ListRow leading={leading} title={studentName} subtitle={t("queue.speaking")} />;
    }
    return (
      <ListRow
        leading={<Avatar name={studentName} />}
        title={studentName}
        subtitle={t("queue.position", { position: waitingHands.indexOf(hand) + 1 })}
        action={
          <Button
            size="small"
            variant="highlight"
            label={t("queue.admit")}
            spokenLabel={t("queue.admitStudent", { name: studentName })}
            isLoading={admit.isPending && admit.variables.studentId === studentId}
            onPress={() => admit.mutate({ sessionId, studentId })}
          />
        }
      />
    );
  }

  return (
    <>
      <QueryList
        query={queue}
        renderItem={renderHand}
        empty={<PanelHint icon="hand-left-outline" message={t("queue.empty")} />}
      />
      {Boolean(queue.data?.length) && (
        <ScreenMargin>
          <Row>
            <Button
              isFlexible
              size="medium"
              variant="secondary"
              label={t("queue.muteAll")}
              isLoading={muteAll.isPending}
              onPress={() => muteAll.mutate({ sessionId })}
            />
            <Button
              isFlexible
              size="medium"
              variant="secondary"
              label={t("queue.lowerAll")}
              isLoading={lowerAll.isPending}
              onPress={() => lowerAll.mutate({ sessionId })}
            />
          </Row>
        </ScreenMargin>
      )}
    </>
  );
}
