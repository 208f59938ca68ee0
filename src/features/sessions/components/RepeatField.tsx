import type { WeeklyRepeat } from "@tarang/domain/sessions";
import { range, xor } from "es-toolkit";
import { DateTime } from "luxon";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip, DateField, Field, ListCard, Row, SwitchRow } from "../../../components/ui";
import { describeFieldError } from "../../../i18n";
import { formatDatePattern } from "../../../lib/format";
import type { PlanControl } from "./SessionFields";

const DEFAULT_SERIES_WEEKS = 4;

function createDefaultRepeat(startsAt: Date, lastDate: string | undefined): WeeklyRepeat {
  const start = DateTime.fromJSDate(startsAt);
  const untilDate = start.plus({ weeks: DEFAULT_SERIES_WEEKS, days: -1 }).toFormat("yyyy-MM-dd");
  return {
    weekdays: [start.weekday],
    untilDate: lastDate !== undefined && lastDate < untilDate ? lastDate : untilDate,
  };
}

function formatWeekday(weekday: number): string {
  const monday = DateTime.now().startOf("week");
  return formatDatePattern(monday.plus({ days: weekday - 1 }).toJSDate(), "ccc");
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
            <Row isWrapping>
              {range(1, 8).map((weekday) => (
                <Chip
                  key={weekday}
                  label={formatWeekday(weekday)}
                  isSelected={repeat.weekdays.includes(weekday)}
                  onPress={() =>
                    field.onChange({ ...repeat, weekdays: xor(repeat.weekdays, [weekday]) })
                  }
                />
              ))}
            </Row>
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
