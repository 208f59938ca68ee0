import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button, Sheet } from "../../components/ui";
import { useIsDark } from "../../theme";
import type { DatePickerProps } from "../Services";

function AndroidDatePicker({ mode, value, onConfirm, onDismiss }: DatePickerProps) {
  // The library reopens its dialog whenever a prop changes, so the first props are kept.
  const [dialog] = useState(() => (
    <DateTimePicker
      mode={mode}
      value={value}
      onValueChange={(_event, date) => onConfirm(date)}
      onDismiss={onDismiss}
    />
  ));
  return dialog;
}

function IosDatePicker({ label, mode, value, onConfirm, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();
  const isDark = useIsDark();
  const [selection, setSelection] = useState(value);
  return (
    <Sheet
      isOpen
      title={label}
      onClose={onDismiss}
      footer={<Button label={t("done")} onPress={() => onConfirm(selection)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        themeVariant={isDark ? "dark" : "light"}
        value={selection}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </Sheet>
  );
}

export const PhoneDatePicker = Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker;
