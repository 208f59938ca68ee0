import { formatMoney } from "@tarang/domain/common";
import { feePlanFormSchema, type FeePlan, type Instalment } from "@tarang/domain/fees";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ChoiceCard,
  Column,
  Footer,
  Header,
  QueryView,
  Screen,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { useSchemaForm } from "../../../lib/form";
import { useUnsavedChangesGuard, type ScreenProps } from "../../../lib/navigation";
import { InstalmentsEditor, toInstalmentFields } from "../components/InstalmentsEditor";
import { useBatchPricing, useSaveFeePlan, type BatchPricing } from "../hooks/plans";

type PlanKind = "coursePrice" | "custom" | "free";

function getPlanKind(plan: FeePlan | null): PlanKind {
  if (plan === null) return "coursePrice";
  return plan.instalments.length === 0 ? "free" : "custom";
}

function FeePlanForm({ batch, plan, priceMinor, today }: BatchPricing) {
  const { t } = useTranslation("fees");
  const [chosenKind, setChosenKind] = useState<PlanKind>();
  const kind = chosenKind ?? getPlanKind(plan);
  const suggestion = {
    amountMinor: priceMinor,
    dueDate: batch.startDate > today ? batch.startDate : today,
  };
  const form = useSchemaForm(feePlanFormSchema, {
    instalments: (plan?.instalments.length ? plan.instalments : [suggestion]).map(
      toInstalmentFields,
    ),
  });
  const { leaveWithToast } = useUnsavedChangesGuard(
    form.formState.isDirty || kind !== getPlanKind(plan),
  );
  const save = useSaveFeePlan();

  function savePlan(instalments: Instalment[] | null) {
    save.mutate(
      { batchId: batch.id, instalments },
      {
        onSuccess: () => leaveWithToast(t("plan.saved")),
      },
    );
  }

  const choices = [
    {
      value: "coursePrice",
      title: t("plan.coursePrice"),
      subtitle:
        priceMinor > 0 ? t("plan.coursePriceHint", { amount: formatMoney(priceMinor) }) : t("free"),
    },
    { value: "custom", title: t("plan.custom"), subtitle: t("plan.customHint") },
    { value: "free", title: t("free"), subtitle: t("plan.freeHint") },
  ] as const;
  const submit =
    kind === "custom"
      ? form.handleSubmit(({ instalments }) => savePlan(instalments))
      : () => savePlan(kind === "free" ? [] : null);

  return (
    <>
      <ScrollContent>
        <Column gap="sm" role="radiogroup" aria-label={t("plan.title")}>
          {choices.map(({ value, ...choice }) => (
            <ChoiceCard
              key={value}
              {...choice}
              isSelected={kind === value}
              onPress={() => setChosenKind(value)}
            />
          ))}
        </Column>
        {kind === "custom" && <InstalmentsEditor control={form.control} />}
        <Text variant="caption" color="muted">
          {t("plan.note")}
        </Text>
      </ScrollContent>
      <Footer>
        <Button label={t("plan.save")} isLoading={save.isPending} onPress={() => submit()} />
      </Footer>
    </>
  );
}

export function FeePlanScreen({ route }: ScreenProps<"FeePlan">) {
  const { t } = useTranslation("fees");
  const query = useBatchPricing(route.params.batchId);
  return (
    <Screen header={<Header title={t("plan.title")} subtitle={query.data?.batch.name} />}>
      <QueryView query={query}>{(pricing) => <FeePlanForm {...pricing} />}</QueryView>
    </Screen>
  );
}
