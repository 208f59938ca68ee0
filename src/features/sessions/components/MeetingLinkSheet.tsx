import { meetingLinkFormSchema } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { Button, FormTextField, Sheet } from "../../../components/ui";
import { describeError } from "../../../i18n";
import { useSchemaForm } from "../../../lib/form";
import { showToast } from "../../../lib/toast";
import { useChangeMeetingLink } from "../hooks/schedule";

interface MeetingLinkSheetProps {
  sessionId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Replaces the link of a running class. */
export function MeetingLinkSheet({ sessionId, ...sheet }: MeetingLinkSheetProps) {
  const { t } = useTranslation(["sessions", "common"]);
  const form = useSchemaForm(meetingLinkFormSchema, { meetingUrl: "" });
  const changeLink = useChangeMeetingLink();

  function finishChanging() {
    sheet.onClose();
    form.reset();
    showToast(t("liveLink.changed"));
  }
  const submit = form.handleSubmit(({ meetingUrl }) =>
    changeLink.mutate({ sessionId, meetingUrl }, { onSuccess: finishChanging }),
  );

  return (
    <Sheet
      {...sheet}
      title={t("liveLink.change")}
      footer={<Button label={t("common:save")} isLoading={changeLink.isPending} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="meetingUrl"
        label={t("form.link")}
        hint={t("liveLink.hint")}
        placeholder="https://"
        error={changeLink.error ? describeError(changeLink.error) : undefined}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={() => changeLink.isError && changeLink.reset()}
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
