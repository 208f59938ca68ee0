import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { Mutex } from "es-toolkit";
import { isSignatureValid, signMessage } from "../functions/src/core/signature";
import type {
  Order,
  OrderRequest,
  PaymentGateway,
  PaymentReport,
  Webhook,
} from "../functions/src/services/PaymentGateway";
import type { FakeSettings } from "./FakeSettings";
import type { OutgoingWebhook } from "./sendWebhook";

const SECRET = "development-only-gateway-secret";
const SIGNATURE_HEADER = "x-gateway-signature";
const ORDER_LIFETIME_MS = 30 * 60_000;

export interface StoredOrder extends OrderRequest {
  providerOrderId: string;
  expiresAtMs: number;
  report: PaymentReport | null;
}

/** The two signed messages with which the provider announces an attempt. */
interface CheckoutResult {
  callbackUrl: string;
  webhook: OutgoingWebhook;
}

function createProviderId(prefix: string): string {
  return `${prefix}_${randomBytes(8).toString("hex")}`;
}

function readSignedReport(payload: string, signature: unknown): Promise<PaymentReport | null> {
  const isValid = typeof signature === "string" && isSignatureValid(SECRET, payload, signature);
  return Promise.resolve(isValid ? (JSON.parse(payload) as PaymentReport) : null);
}

export function canPayOrder({ report, expiresAtMs }: StoredOrder): boolean {
  return report?.status === "pending" || (report?.status !== "paid" && Date.now() < expiresAtMs);
}

/** Keeps each order in a file, so that a checkout outlasts a restart. */
export class FakePaymentGateway implements PaymentGateway {
  private readonly mutex = new Mutex();
  private readonly directory: string;

  constructor(readonly settings: FakeSettings) {
    this.directory = join(settings.dataDirectory, "orders");
  }

  async createOrder(request: OrderRequest): Promise<Order> {
    if (!Number.isInteger(request.amountMinor) || request.amountMinor <= 0) {
      throw new Error(`amountMinor must be a positive integer, got ${request.amountMinor}`);
    }
    const providerOrderId = createProviderId("order");
    const expiresAtMs = Date.now() + ORDER_LIFETIME_MS;
    await this.saveOrder({ ...request, providerOrderId, expiresAtMs, report: null });
    const checkoutUrl = `${this.settings.providersUrl}/paymentGateway/checkout/${providerOrderId}`;
    return { providerOrderId, checkoutUrl };
  }

  verifyCallback(callbackUrl: string): Promise<PaymentReport | null> {
    const { searchParams } = new URL(callbackUrl);
    return readSignedReport(searchParams.get("payload") ?? "", searchParams.get("signature"));
  }

  verifyWebhook({ headers, body }: Webhook): Promise<PaymentReport | null> {
    return readSignedReport(body.toString(), headers[SIGNATURE_HEADER]);
  }

  async fetchReport(providerOrderId: string): Promise<PaymentReport | null> {
    return (await this.findOrder(providerOrderId))?.report ?? null;
  }

  async findOrder(providerOrderId: string): Promise<StoredOrder | null> {
    const path = this.getOrderPath(providerOrderId);
    if (!/^order_\w+$/.test(providerOrderId) || !existsSync(path)) return null;
    return JSON.parse(await readFile(path, "utf8")) as StoredOrder;
  }

  /** What the payer, or later the bank, does at the checkout. It delivers nothing itself. */
  async completeCheckout(
    providerOrderId: string,
    status: PaymentReport["status"],
  ): Promise<CheckoutResult> {
    await this.mutex.acquire();
    try {
      const order = await this.findOrder(providerOrderId);
      if (!order || !canPayOrder(order)) {
        throw new Error(`Order ${providerOrderId} is unknown, paid or expired`);
      }
      const providerPaymentId =
        order.report?.status === "pending"
          ? order.report.providerPaymentId
          : createProviderId("pay");
      const report = { providerOrderId, providerPaymentId, status, amountMinor: order.amountMinor };
      await this.saveOrder({ ...order, report });
      const payload = JSON.stringify(report);
      const signature = signMessage(SECRET, payload);
      return {
        callbackUrl: `${order.returnUrl}?${new URLSearchParams({ payload, signature }).toString()}`,
        webhook: {
          headers: { "content-type": "application/json", [SIGNATURE_HEADER]: signature },
          body: Buffer.from(payload),
        },
      };
    } finally {
      this.mutex.release();
    }
  }

  private getOrderPath(providerOrderId: string): string {
    return join(this.directory, `${providerOrderId}.json`);
  }

  private async saveOrder(order: StoredOrder): Promise<void> {
    const path = this.getOrderPath(order.providerOrderId);
    await mkdir(this.directory, { recursive: true });
    await writeFile(`${path}.partial`, JSON.stringify(order));
    await rename(`${path}.partial`, path);
  }
}
