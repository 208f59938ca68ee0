import type { SessionPlan } from "@tarang/domain/sessions";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Chip,
  DateTimeField,
  Field,
  FormTextField,
  ListCard,
  Row,
  SwitchRow,
  TextField,
} from "../../../components/ui";
import { describeFieldError } from "../../../i18n";

const DURATIONS_MIN = [30, 45, 60, 90, 120, 180];

export type PlanControl = Control<SessionPlan, unknown, SessionPlan>;

/** The topic, start and length of a class. */
export function SessionFields({ control }: { control: PlanControl }) {
  const { t } = useTranslation("sessions");
  const { field: start } = useController({ control, name: "startsAt" });
  const { field: duration } = useController({ control, name: "durationMin" });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t("form.topic")}
        placeholder={t("form.topicPlaceholder")}
        autoCapitalize="sentences"
      />
      <DateTimeField label={t("form.start")} value={start.value} onChange={start.onChange} />
      <Field label={t("form.length")}>
        <Row isWrapping>
          {DURATIONS_MIN.map((count) => (
            <Chip
              key={count}
              label={t("minutes", { count })}
              isSelected={count === duration.value}
              onPress={() => duration.onChange(count)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}

/** Where calls are not available, the link is required and there is no switch. */
export function MeetingLinkField({
  control,
  hasCalls,
}: {
  control: PlanControl;
  hasCalls: boolean;
}) {
  const { t } = useTranslation("sessions");
  const { field, fieldState } = useController({ control, name: "meetingUrl" });
  return (
    <>
      {hasCalls && (
        <ListCard>
          <SwitchRow
            icon="link-outline"
            title={t("form.useLink")}
            subtitle={t("form.useLinkHint")}
            value={field.value !== null}
            onChange={(isOn) => field.onChange(isOn ? "" : null)}
          />
        </ListCard>
      )}
      {field.value !== null && (
        <TextField
          label={t("form.link")}
          hint={t("form.linkHint")}
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={field.value}
          onChangeText={field.onChange}
          error={describeFieldError(fieldState.error?.message)}
        />
      )}
    </>
  );
}
