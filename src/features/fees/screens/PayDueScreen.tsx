import { isAwaitingConfirmation, type FeeDue } from "@tarang/domain/fees";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Header, ListSkeleton, QueryView, Screen } from "../../../components/ui";
import { playHaptic } from "../../../lib/haptics";
import type { ScreenProps } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { useCapabilities } from "../../auth";
import { DueOutcome } from "../components/DueOutcome";
import { PaymentOptions } from "../components/PaymentOptions";
import { useCheckout } from "../hooks/checkout";
import { useDue } from "../hooks/dues";
import { useUpiAccount } from "../hooks/payments";

function DuePayment({ due }: { due: FeeDue }) {
  const checkout = useCheckout();
  const methodsQuery = combineQueries({
    capabilities: useCapabilities(),
    upiAccount: useUpiAccount(due.isOpen ? due.teacherId : null),
  });
  // The payer can set aside a reference that was wrong, and pay or send another.
  const [dismissedReference, setDismissedReference] = useState<string>();
  const isClaimDismissed =
    due.status !== "processing" && due.claimedReference === dismissedReference;
  const needsRefund = Boolean(checkout.data?.refundStatus);

  function startCheckout() {
    checkout.mutate(due.id, {
      onSuccess({ status }) {
        if (status === "paid") playHaptic("success");
        if (status === "failed") playHaptic("error");
      },
    });
  }

  if (!due.isOpen || (isAwaitingConfirmation(due) && !isClaimDismissed)) {
    return (
      <DueOutcome
        due={due}
        needsRefund={needsRefund}
        onPayAgain={() => setDismissedReference(due.claimedReference ?? undefined)}
      />
    );
  }
  return (
    <QueryView query={methodsQuery} skeleton={<ListSkeleton hasHero rowCount={2} />}>
      {({ capabilities, upiAccount }) => (
        <PaymentOptions
          due={due}
          hasGateway={capabilities.hasPaymentGateway}
          hasUpi={upiAccount !== null}
          needsRefund={needsRefund}
          isCheckoutOpen={checkout.isPending}
          onCheckout={startCheckout}
        />
      )}
    </QueryView>
  );
}

export function PayDueScreen({ route }: ScreenProps<"PayDue">) {
  const { t } = useTranslation("fees");
  const query = useDue(route.params.feeDueId);
  return (
    <Screen header={<Header title={t("pay.title")} />}>
      <QueryView query={query} skeleton={<ListSkeleton hasHero rowCount={2} />}>
        {(due) => <DuePayment due={due} />}
      </QueryView>
    </Screen>
  );
}
