import { formatMoney, rupeesTextSchema, toRupeesText } from "@tarang/domain/common";
import {
  MAX_INSTALMENT_COUNT,
  splitMonthly,
  type feePlanFormSchema,
  type Instalment,
} from "@tarang/domain/fees";
import { sumBy } from "es-toolkit/math/sumBy";
import { DateTime } from "luxon";
import { Controller, useFieldArray, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import {
  Button,
  Card,
  Chip,
  ChipRow,
  Column,
  DateField,
  Field,
  FormTextField,
  IconButton,
  Row,
  Text,
} from "../../../components/ui";
import { describeFieldError } from "../../../i18n";

type PlanControl = Control<
  z.input<typeof feePlanFormSchema>,
  unknown,
  z.output<typeof feePlanFormSchema>
>;

const SPLIT_COUNTS = [1, 2, 3, 4, 6, 12];

export function toInstalmentFields({ amountMinor, dueDate }: Instalment) {
  return { amountMinor: amountMinor > 0 ? toRupeesText(amountMinor) : "", dueDate };
}

function InstalmentCard({
  control,
  index,
  onRemove,
}: {
  control: PlanControl;
  index: number;
  onRemove?: () => void;
}) {
  const { t } = useTranslation("fees");
  const number = index + 1;
  return (
    <Card>
      {onRemove && (
        <Row>
          <Text isFlexible variant="subtitle">
            {t("plan.instalment", { number })}
          </Text>
          <IconButton
            variant="plain"
            icon="trash-outline"
            color="muted"
            label={t("plan.remove", { number })}
            onPress={onRemove}
          />
        </Row>
      )}
      <Row isWrapping align="flex-start">
        <Column style={{ flexGrow: 1, flexBasis: 130 }}>
          <FormTextField
            control={control}
            name={`instalments.${index}.amountMinor`}
            label={t("plan.amount")}
            prefix="₹"
            keyboardType="decimal-pad"
            maxLength={12}
          />
        </Column>
        <Column style={{ flexGrow: 1, flexBasis: 180 }}>
          <Controller
            control={control}
            name={`instalments.${index}.dueDate`}
            render={({ field, fieldState }) => (
              <DateField
                label={t("plan.dueDate")}
                value={field.value}
                onChange={field.onChange}
                error={describeFieldError(fieldState.error?.message)}
              />
            )}
          />
        </Column>
      </Row>
    </Card>
  );
}

export function InstalmentsEditor({ control }: { control: PlanControl }) {
  const { t } = useTranslation("fees");
  const { fields, append, remove, replace } = useFieldArray({ control, name: "instalments" });
  const values = useWatch({ control, name: "instalments" });
  const totalMinor = sumBy(
    values,
    ({ amountMinor }) => rupeesTextSchema.safeParse(amountMinor).data ?? 0,
  );

  function splitTotal(count: number) {
    const [first] = values;
    if (first) replace(splitMonthly(totalMinor, count, first.dueDate).map(toInstalmentFields));
  }

  function addInstalment() {
    const last = values.at(-1);
    if (!last) return;
    append(
      {
        ...last,
        dueDate: DateTime.fromISO(last.dueDate).plus({ months: 1 }).toFormat("yyyy-MM-dd"),
      },
      { shouldFocus: false },
    );
  }

  return (
    <>
      <Field label={t("plan.split", { amount: formatMoney(totalMinor) })}>
        <ChipRow>
          {SPLIT_COUNTS.map((count) => (
            <Chip
              key={count}
              label={t("plan.splitInto", { count })}
              onPress={() => splitTotal(count)}
            />
          ))}
        </ChipRow>
      </Field>
      {fields.map(({ id }, index) => (
        <InstalmentCard
          key={id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_INSTALMENT_COUNT && (
        <Button
          variant="secondary"
          size="medium"
          icon="add"
          label={t("plan.add")}
          onPress={addInstalment}
        />
      )}
      <Row>
        <Text isFlexible variant="subtitle">
          {t("plan.total")}
        </Text>
        <Text variant="title">{formatMoney(totalMinor)}</Text>
      </Row>
    </>
  );
}
