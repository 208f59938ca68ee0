import type { ClassPoll } from "@tarang/domain/live-class";
import { chunk } from "es-toolkit/array/chunk";
import { useTranslation } from "react-i18next";
import { Button, Card, IconButton, Pill, Row, Text } from "../../../components/ui";
import { spacing } from "../../../theme";
import { useOwnVote } from "../hooks/polls";
import { PollResults } from "./PollResults";

interface StudentPollProps {
  poll: ClassPoll;
  /** An open poll can be hidden only where it covers the chat. */
  isCoveringChat: boolean;
  onHide: () => void;
}

export function StudentPoll({ poll, isCoveringChat, onHide }: StudentPollProps) {
  const { t } = useTranslation("liveClass");
  const { chosenIndex, castVote } = useOwnVote(poll.id);
  const hasVoted = chosenIndex !== null;
  const buttons = poll.options.map((option, index) => (
    <Button
      key={index}
      isFlexible
      size="medium"
      label={option}
      variant={index === chosenIndex ? "primary" : "secondary"}
      icon={index === chosenIndex ? "checkmark" : undefined}
      isDisabled={index !== chosenIndex && (hasVoted || !poll.isOpen)}
      onPress={() => !hasVoted && castVote(index)}
    />
  ));
  return (
    <Card style={{ padding: spacing.md, gap: spacing.sm }}>
      <Row>
        <Text isFlexible variant="subtitle">
          {poll.question}
        </Text>
        {!isCoveringChat && <Pill label={t(poll.voteCounts ? "poll.results" : "poll.label")} />}
        {(poll.voteCounts !== null || isCoveringChat) && (
          <IconButton variant="plain" icon="close" label={t("poll.dismiss")} onPress={onHide} />
        )}
      </Row>
      {poll.voteCounts ? (
        <PollResults
          options={poll.options}
          voteCounts={poll.voteCounts}
          chosenIndex={chosenIndex}
        />
      ) : (
        chunk(buttons, 2).map((pair, index) => (
          <Row key={index} align="stretch">
            {pair}
          </Row>
        ))
      )}
      {hasVoted && !poll.voteCounts && (
        <Text variant="caption" color="muted">
          {t("poll.voted")}
        </Text>
      )}
    </Card>
  );
}
