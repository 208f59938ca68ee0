import type { WeeklyRepeat } from "@tarang/domain/sessions";
import { DateTime } from "luxon";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateField, Field, ListCard, SwitchRow } from "../../../components/ui";
import { describeFieldError } from "../../../i18n";
import type { PlanControl } from "./SessionFields";
import { WeekdayPicker } from "./WeekdayPicker";

const DEFAULT_SERIES_WEEKS = 4;

function createDefaultRepeat(startsAt: Date, lastDate: string | undefined): WeeklyRepeat {
  const start = DateTime.fromJSDate(startsAt);
  const untilDate = start.plus({ weeks: DEFAULT_SERIES_WEEKS, days: -1 }).toFormat("yyyy-MM-dd");
  return {
    weekdays: [start.weekday],
    untilDate: lastDate !== undefined && lastDate < untilDate ? lastDate : untilDate,
  };
}

/** `lastDate` is the batch's end, which the suggested series stays within. */
export function RepeatField({ control, lastDate }: { control: PlanControl; lastDate?: string }) {
  const { t } = useTranslation("sessions");
  const startsAt = useWatch({ control, name: "startsAt" });
  const { field, formState } = useController({ control, name: "repeat" });
  const repeat = field.value;
  return (
    <>
      <ListCard>
        <SwitchRow
          icon="repeat"
          tone="review"
          title={t("form.repeat")}
          subtitle={t("form.repeatHint")}
          value={repeat !== null}
          onChange={(isOn) => field.onChange(isOn ? createDefaultRepeat(startsAt, lastDate) : null)}
        />
      </ListCard>
      {repeat && (
        <>
          <Field
            label={t("form.weekdays")}
            error={describeFieldError(formState.errors.repeat?.weekdays?.message)}
          >
            <WeekdayPicker
              value={repeat.weekdays}
              onChange={(weekdays) => field.onChange({ ...repeat, weekdays })}
            />
          </Field>
          <DateField
            label={t("form.until")}
            value={repeat.untilDate}
            onChange={(untilDate) => field.onChange({ ...repeat, untilDate })}
          />
        </>
      )}
    </>
  );
}
