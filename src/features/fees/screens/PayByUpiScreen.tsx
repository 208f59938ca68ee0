import { useTranslation } from "react-i18next";
import { Header, QueryView, Screen } from "../../../components/ui";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { UpiPaymentForm } from "../components/UpiPaymentForm";
import { useDue } from "../hooks/dues";
import { useUpiAccount } from "../hooks/payments";

export function PayByUpiScreen({ route }: ScreenProps<"PayByUpi">) {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const dueQuery = useDue(route.params.feeDueId);
  const accountQuery = useUpiAccount(dueQuery.data?.teacherId ?? null);
  return (
    <Screen header={<Header title={t("pay.upi")} subtitle={dueQuery.data?.batchName} />}>
      <QueryView query={dueQuery}>
        {(due) => (
          <QueryView query={accountQuery}>
            {(account) => (
              <UpiPaymentForm due={due} account={account} onSent={() => navigation.goBack()} />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
