import { DateTime } from "luxon";
import { useState } from "react";
import { Button, Sheet } from "../../../src/components/ui";
import type { DatePickerProps } from "../../../src/services";

const FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function PreviewDatePicker({ label, mode, value, onConfirm, onDismiss }: DatePickerProps) {
  const [text, setText] = useState(DateTime.fromJSDate(value).toFormat(FORMATS[mode]));
  const selection = DateTime.fromFormat(text, FORMATS[mode]);
  return (
    <Sheet
      isOpen
      title={label}
      onClose={onDismiss}
      footer={
        <Button
          label="Done"
          isDisabled={!selection.isValid}
          onPress={() => onConfirm(selection.toJSDate())}
        />
      }
    >
      <input
        aria-label={`Pick ${mode}`}
        type={mode}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
    </Sheet>
  );
}
