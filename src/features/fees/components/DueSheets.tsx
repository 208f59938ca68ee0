import { formatMoney, rupeesTextSchema, toRupeesText } from "@tarang/domain/common";
import {
  isDiscountAllowed,
  MAX_REFERENCE_LENGTH,
  OFFLINE_METHODS,
  recordOfflinePaymentContract,
  setDiscountContract,
  type FeeDue,
} from "@tarang/domain/fees";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button, FormTextField, SegmentedControl, Sheet, TextField } from "../../../components/ui";
import { useSchemaForm } from "../../../lib/form";
import { useFeeAction } from "../hooks/totals";

interface DueSheetProps {
  due: FeeDue;
  isOpen: boolean;
  onClose: () => void;
}

export function RecordPaymentSheet({ due, ...sheet }: DueSheetProps) {
  const { t } = useTranslation("fees");
  const [method, setMethod] = useState<(typeof OFFLINE_METHODS)[number]>("cash");
  const [reference, setReference] = useState("");
  const record = useFeeAction(recordOfflinePaymentContract, () => t("student.recorded"));
  return (
    <Sheet
      {...sheet}
      title={t("student.recordTitle", { amount: formatMoney(due.amountMinor) })}
      footer={
        <Button
          label={t("student.record")}
          isLoading={record.isPending}
          onPress={() =>
            record.mutate({ feeDueId: due.id, method, reference }, { onSuccess: sheet.onClose })
          }
        />
      }
    >
      <SegmentedControl
        options={OFFLINE_METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      <TextField
        label={t("student.note")}
        value={reference}
        onChangeText={setReference}
        maxLength={MAX_REFERENCE_LENGTH}
      />
    </Sheet>
  );
}

const discountFormSchema = z.object({ discountMinor: rupeesTextSchema });

export function DiscountSheet({ due, ...sheet }: DueSheetProps) {
  const { t } = useTranslation(["fees", "common"]);
  const form = useSchemaForm(discountFormSchema, {
    discountMinor: due.discountMinor > 0 ? toRupeesText(due.discountMinor) : "",
  });
  const setDiscount = useFeeAction(setDiscountContract, () => t("student.discountSaved"));
  const submit = form.handleSubmit(({ discountMinor }) => {
    if (isDiscountAllowed(due, discountMinor)) {
      setDiscount.mutate({ feeDueId: due.id, discountMinor }, { onSuccess: sheet.onClose });
    } else {
      form.setError("discountMinor", { message: "discountTooLarge" });
    }
  });
  return (
    <Sheet
      {...sheet}
      title={t("student.discount")}
      footer={
        <Button label={t("common:save")} isLoading={setDiscount.isPending} onPress={submit} />
      }
    >
      <FormTextField
        control={form.control}
        name="discountMinor"
        label={t("student.discountLabel")}
        hint={t("student.discountHint", {
          amount: formatMoney(due.amountMinor + due.discountMinor),
        })}
        prefix="₹"
        keyboardType="decimal-pad"
        maxLength={12}
      />
    </Sheet>
  );
}
