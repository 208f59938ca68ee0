import { recordingLinkSchema } from "@tarang/domain/recordings";
import { useTranslation } from "react-i18next";
import { Button, FormTextField, Sheet } from "../../../components/ui";
import { describeError } from "../../../i18n";
import { useSchemaForm } from "../../../lib/form";
import { showToast } from "../../../lib/toast";
import { useAttachRecording } from "../hooks/recordingLink";

interface RecordingLinkSheetProps {
  sessionId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function RecordingLinkSheet({ sessionId, ...sheet }: RecordingLinkSheetProps) {
  const { t } = useTranslation("recordings");
  const form = useSchemaForm(recordingLinkSchema, { url: "" });
  const attachRecording = useAttachRecording();

  function finishAttaching() {
    sheet.onClose();
    form.reset();
    showToast(t("link.saved"));
  }
  const submit = form.handleSubmit(({ url }) =>
    attachRecording.mutate({ sessionId, url }, { onSuccess: finishAttaching }),
  );

  return (
    <Sheet
      {...sheet}
      title={t("link.title")}
      footer={
        <Button label={t("link.save")} isLoading={attachRecording.isPending} onPress={submit} />
      }
    >
      <FormTextField
        control={form.control}
        name="url"
        label={t("link.label")}
        hint={t("link.hint")}
        error={attachRecording.error ? describeError(attachRecording.error) : undefined}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={() => attachRecording.isError && attachRecording.reset()}
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
