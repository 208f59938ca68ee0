import { addDuration } from "@tarang/domain/common";
import type { OnlineTest } from "@tarang/domain/online-tests";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, DateTimeField, Sheet } from "../../../components/ui";
import { describeError } from "../../../i18n";
import { showToast } from "../../../lib/toast";
import { useExtendTest } from "../hooks/publishedTests";

interface ExtendSheetProps {
  test: OnlineTest;
  isOpen: boolean;
  onClose: () => void;
}

export function ExtendSheet({ test, ...sheet }: ExtendSheetProps) {
  const { t } = useTranslation("testBuilder");
  const extendTest = useExtendTest();
  const [pickedTime, setPickedTime] = useState<Date | null>(null);
  const closesAt = pickedTime ?? addDuration(test.closesAt, { hours: 1 });

  function pickTime(time: Date | null) {
    setPickedTime(time);
    if (extendTest.isError) extendTest.reset();
  }

  function finishExtending() {
    sheet.onClose();
    showToast(t("extend.done"));
  }

  return (
    <Sheet
      {...sheet}
      title={t("extend.title")}
      onClosed={() => pickTime(null)}
      footer={
        <Button
          label={t("extend.confirm")}
          isLoading={extendTest.isPending}
          onPress={() =>
            extendTest.mutate({ testId: test.id, closesAt }, { onSuccess: finishExtending })
          }
        />
      }
    >
      <DateTimeField
        label={t("details.closes")}
        hint={t("extend.hint")}
        error={extendTest.error ? describeError(extendTest.error) : undefined}
        value={closesAt}
        onChange={pickTime}
      />
    </Sheet>
  );
}
