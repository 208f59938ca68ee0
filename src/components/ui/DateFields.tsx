import { DateTime } from "luxon";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { formatDatePattern, formatDay, formatTime } from "../../lib/format";
import { useServices } from "../../services";
import { Field, FieldButton, type FieldProps } from "./Field";
import { Row } from "./Layout";

/** In a narrower window, at the user's font scale, an icon would clip a date beside a time. */
const MIN_WIDTH_FOR_ICONS = 375;

interface DateFieldProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
}

interface PickerButtonProps extends DateFieldProps<Date> {
  mode: "date" | "time";
  text: string;
}

function PickerButton({ label, mode, text, value, error, onChange }: PickerButtonProps) {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const icon = mode === "date" ? "calendar-outline" : "time-outline";
  return (
    <>
      <FieldButton
        label={label}
        text={text}
        icon={width / fontScale >= MIN_WIDTH_FOR_ICONS ? icon : undefined}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          label={label}
          mode={mode}
          value={value}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(selection) => {
            setIsOpen(false);
            onChange(selection);
          }}
        />
      )}
    </>
  );
}

/** Picks a `yyyy-MM-dd` calendar date. */
export function DateField({ value, onChange, ...field }: DateFieldProps<string>) {
  return (
    <Field {...field}>
      <PickerButton
        {...field}
        mode="date"
        text={formatDatePattern(value, "d MMM yyyy")}
        value={DateTime.fromISO(value).toJSDate()}
        onChange={(date) => onChange(DateTime.fromJSDate(date).toFormat("yyyy-MM-dd"))}
      />
    </Field>
  );
}

function combineDateAndTime(date: Date, time: Date): Date {
  const { hour, minute } = DateTime.fromJSDate(time);
  return DateTime.fromJSDate(date).set({ hour, minute }).startOf("minute").toJSDate();
}

/** Picks an instant, in the phone's time zone. */
export function DateTimeField({ value, onChange, ...field }: DateFieldProps<Date>) {
  const { t } = useTranslation();
  const { label, error } = field;
  return (
    <Field {...field}>
      <Row>
        <View style={{ flex: 5 }}>
          <PickerButton
            mode="date"
            label={t("field.date", { label })}
            text={formatDay(value)}
            value={value}
            error={error}
            onChange={(date) => onChange(combineDateAndTime(date, value))}
          />
        </View>
        <View style={{ flex: 4 }}>
          <PickerButton
            mode="time"
            label={t("field.time", { label })}
            text={formatTime(value)}
            value={value}
            error={error}
            onChange={(time) => onChange(combineDateAndTime(value, time))}
          />
        </View>
      </Row>
    </Field>
  );
}
