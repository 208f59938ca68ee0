import { setTimeout } from "node:timers/promises";
import { formatMoney } from "@tarang/domain/common";
import { escape } from "es-toolkit";
import express, { Router } from "express";
import { z } from "zod";
import { canPayOrder, type FakePaymentGateway, type StoredOrder } from "../FakePaymentGateway";
import { sendWebhook } from "../sendWebhook";

const PENDING_DURATION_MS = 60_000;

const formSchema = z.object({ status: z.enum(["paid", "pending", "failed"]) });

function renderPage(content: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><title>Test checkout</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; margin: 0 auto; padding: 24px; max-width: 400px; color: #1b2038 }
  h1 { font-size: 40px; margin: 8px 0 0 }
  small { padding: 4px 10px; border-radius: 12px; background: #fff1cf; color: #8a4b06 }
  form { display: grid; gap: 12px; margin-top: 32px }
  button { height: 52px; border: 0; border-radius: 12px; font: inherit; background: #eef1f8; color: inherit }
  button[value="paid"] { background: #12753c; color: #fff }
</style>
<small>Test mode: no money moves</small>${content}`;
}

function renderCheckout({ amountMinor, description }: StoredOrder): string {
  return renderPage(`<h1>${formatMoney(amountMinor)}</h1><p>${escape(description)}</p>
<form method="post">
  <button name="status" value="paid">Pay</button>
  <button name="status" value="pending">Leave pending for a minute</button>
  <button name="status" value="failed">Decline</button>
</form>`);
}

/** The preview shows the checkout in a frame, which cannot open the app's URL scheme. */
function renderReturn(callbackUrl: string): string {
  return renderPage(`<p><a href="${escape(callbackUrl)}">Return to Tarang</a></p>
<script>
  const { href } = document.querySelector("a");
  if (parent === window) location.replace(href);
  else parent.postMessage(href, "*");
</script>`);
}

export function createPaymentRoutes(fake: FakePaymentGateway): Router {
  const webhookUrl = `${fake.settings.functionsUrl}/paymentWebhook`;

  async function settlePendingOrder(orderId: string): Promise<void> {
    await setTimeout(PENDING_DURATION_MS);
    if ((await fake.fetchReport(orderId))?.status !== "pending") return;
    const { webhook } = await fake.completeCheckout(orderId, "paid");
    await sendWebhook(webhookUrl, webhook);
  }

  return Router().all("/checkout/:orderId", express.urlencoded(), async (request, response) => {
    const order = await fake.findOrder(request.params.orderId);
    if (!order || !canPayOrder(order)) {
      return void response
        .status(410)
        .send(renderPage("<p>This order is paid or has expired.</p>"));
    }
    if (request.method !== "POST") return void response.send(renderCheckout(order));

    const { status } = formSchema.parse(request.body);
    const result = await fake.completeCheckout(order.providerOrderId, status);
    sendWebhook(webhookUrl, result.webhook).catch(console.error);
    if (status === "pending") settlePendingOrder(order.providerOrderId).catch(console.error);
    response.send(renderReturn(result.callbackUrl));
  });
}
