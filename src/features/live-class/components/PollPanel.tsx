import { closePollContract, type ClassPoll } from "@tarang/domain/live-class";
import type { Session } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { Button, Card, QueryView, ScreenMargin, ScrollContent, Text } from "../../../components/ui";
import { useCallableAction } from "../../../lib/query";
import { useLatestPoll, useVoteCounts } from "../hooks/polls";
import { PanelHint } from "./PanelHint";
import { PollResults } from "./PollResults";

function LiveResults({ poll }: { poll: ClassPoll }) {
  return (
    <Card>
      <Text variant="subtitle">{poll.question}</Text>
      <PollResults options={poll.options} voteCounts={useVoteCounts(poll)} />
    </Card>
  );
}

export function PollPanel({ session, onCreate }: { session: Session; onCreate: () => void }) {
  const { t } = useTranslation("liveClass");
  const query = useLatestPoll(session);
  const closePoll = useCallableAction(closePollContract);
  return (
    <QueryView query={query}>
      {({ poll }) => (
        <>
          <ScrollContent>
            {poll ? (
              <LiveResults poll={poll} />
            ) : (
              <PanelHint icon="stats-chart-outline" message={t("poll.empty")} />
            )}
          </ScrollContent>
          <ScreenMargin>
            {poll && !poll.voteCounts ? (
              <Button
                size="medium"
                variant="secondary"
                label={t("poll.close")}
                isLoading={closePoll.isPending}
                onPress={() => closePoll.mutate({ sessionId: session.id, pollId: poll.id })}
              />
            ) : (
              <Button size="medium" label={t("poll.create")} onPress={onCreate} />
            )}
          </ScreenMargin>
        </>
      )}
    </QueryView>
  );
}
