import { formatMoney } from "@tarang/domain/common";
import {
  claimUpiPaymentContract,
  formatUpiLink,
  type FeeDue,
  type UpiAccount,
} from "@tarang/domain/fees";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  FieldError,
  Footer,
  FormTextField,
  IconButton,
  Row,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { describeError } from "../../../i18n";
import { useSchemaForm } from "../../../lib/form";
import { useUnsavedChangesGuard } from "../../../lib/navigation";
import { useAction, useCallableAction } from "../../../lib/query";
import { showToast } from "../../../lib/toast";
import { useServices } from "../../../services";

interface UpiPaymentFormProps {
  due: FeeDue;
  account: UpiAccount;
  onSent: () => void;
}

export function UpiPaymentForm({ due, account, onSent }: UpiPaymentFormProps) {
  const { t } = useTranslation("fees");
  const { links } = useServices();
  const form = useSchemaForm(claimUpiPaymentContract.input, { feeDueId: due.id, reference: "" });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const claim = useCallableAction(claimUpiPaymentContract, { isErrorShownInline: true });
  const link = formatUpiLink(account, due.amountMinor, `${due.studentName} ${due.batchName}`);
  const openUpiApp = useAction(() => links.openUrl(link), { isErrorShownInline: true });
  const copyUpiId = useAction(async () => {
    await setStringAsync(account.upiId);
    showToast(t("upi.copied"));
  });

  const submit = form.handleSubmit((input) =>
    claim.mutate(input, {
      onSuccess() {
        allowLeaving();
        onSent();
      },
    }),
  );

  return (
    <>
      <ScrollContent>
        <Card>
          <Text variant="titleSmall">
            {t("upi.stepPay", { amount: formatMoney(due.amountMinor), name: account.teacherName })}
          </Text>
          <Row>
            <Column isFlexible>
              <Text selectable variant="bodyLarge" weight="medium">
                {account.upiId}
              </Text>
            </Column>
            <IconButton
              icon="copy-outline"
              label={t("upi.copy")}
              onPress={() => copyUpiId.mutate()}
            />
          </Row>
          <Button
            variant="secondary"
            icon="open-outline"
            label={t("upi.open")}
            onPress={() => openUpiApp.mutate()}
          />
          {openUpiApp.isError && <FieldError message={t("upi.noApp")} />}
        </Card>
        <Card>
          <Text variant="titleSmall">{t("upi.stepReference")}</Text>
          <FormTextField
            control={form.control}
            name="reference"
            label={t("upi.reference")}
            hint={t("upi.referenceHint")}
            error={claim.error ? describeError(claim.error) : undefined}
            keyboardType="number-pad"
            maxLength={20}
            onChangeText={() => claim.reset()}
          />
        </Card>
      </ScrollContent>
      <Footer>
        <Button label={t("upi.submit")} isLoading={claim.isPending} onPress={submit} />
      </Footer>
    </>
  );
}
