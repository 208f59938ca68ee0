import { formatMoney } from "@tarang/domain/common";
import type { Receipt } from "@tarang/domain/fees";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Divider,
  Footer,
  Header,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { formatDate } from "../../../lib/format";
import type { ScreenProps } from "../../../lib/navigation";
import { StatusPanel } from "../components/StatusPanel";
import { useShareReceipt } from "../hooks/exports";
import { useReceipt } from "../hooks/receipts";
import { listReceiptDetails } from "../receiptDocument";

function ReceiptContent({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation("fees");
  const share = useShareReceipt();
  const { cancelledAt } = receipt;
  return (
    <>
      <ScrollContent>
        {cancelledAt && (
          <Banner
            tone="danger"
            icon="close-circle-outline"
            message={t("receipt.cancelled", { date: formatDate(cancelledAt) })}
          />
        )}
        <Card>
          <StatusPanel
            icon={cancelledAt ? "receipt-outline" : "checkmark-circle"}
            tone={cancelledAt ? "primary" : "success"}
            title={formatMoney(receipt.amountMinor)}
            message={t(cancelledAt ? "state.cancelled" : "receipt.amount")}
          />
          <Divider />
          {listReceiptDetails(receipt).map(({ label, value }) => (
            <Row key={label} align="flex-start" gap="lg">
              <Text color="muted">{label}</Text>
              <Text isFlexible selectable weight="medium" align="right">
                {value}
              </Text>
            </Row>
          ))}
        </Card>
      </ScrollContent>
      {!cancelledAt && (
        <Footer>
          <Button
            icon="share-outline"
            label={t("receipt.share")}
            isLoading={share.isPending}
            onPress={() => share.mutate(receipt)}
          />
        </Footer>
      )}
    </>
  );
}

export function ReceiptScreen({ route }: ScreenProps<"Receipt">) {
  const { t } = useTranslation("fees");
  const query = useReceipt(route.params.receiptId);
  return (
    <Screen header={<Header title={t("receipt.title")} />}>
      <QueryView query={query}>{(receipt) => <ReceiptContent receipt={receipt} />}</QueryView>
    </Screen>
  );
}
