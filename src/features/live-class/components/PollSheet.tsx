import {
  MAX_POLL_OPTION_COUNT,
  MIN_POLL_OPTION_COUNT,
  pollDraftSchema,
} from "@tarang/domain/live-class";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Chip, FormTextField, Row, Sheet } from "../../../components/ui";
import { useSchemaForm } from "../../../lib/form";
import { useOpenPoll } from "../hooks/polls";

interface PollSheetProps {
  sessionId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Closing the sheet keeps the draft. */
export function PollSheet({ sessionId, isOpen, onClose }: PollSheetProps) {
  const { t } = useTranslation("liveClass");
  const openPoll = useOpenPoll(sessionId);
  const { control, handleSubmit, reset, setValue } = useSchemaForm(pollDraftSchema, {
    question: "",
    options: ["", ""],
  });
  const options = useWatch({ control, name: "options" });
  const submit = handleSubmit((draft) =>
    openPoll.mutate(draft, {
      onSuccess() {
        onClose();
        reset();
      },
    }),
  );
  return (
    <Sheet
      title={t("poll.create")}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t("poll.open")} isLoading={openPoll.isPending} onPress={submit} />}
    >
      <FormTextField control={control} name="question" label={t("poll.question")} />
      {options.map((_option, index) => (
        <FormTextField
          key={index}
          control={control}
          name={`options.${index}`}
          label={t("poll.option", { number: index + 1 })}
        />
      ))}
      <Row isWrapping>
        {options.length < MAX_POLL_OPTION_COUNT && (
          <Chip
            icon="add"
            label={t("poll.addOption")}
            onPress={() => setValue("options", [...options, ""])}
          />
        )}
        {options.length > MIN_POLL_OPTION_COUNT && (
          <Chip
            icon="remove"
            label={t("poll.removeOption")}
            onPress={() => setValue("options", options.slice(0, -1))}
          />
        )}
      </Row>
    </Sheet>
  );
}
