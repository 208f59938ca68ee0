import { retry } from "es-toolkit";

const RETRY_OPTIONS = { retries: 5, delay: 2000 };

export interface OutgoingWebhook {
  headers: Record<string, string>;
  body: Buffer;
}

/** Posts a JSON `webhook` to `url`, and retries a failure as a provider would. */
export function sendWebhook(url: string, { headers, body }: OutgoingWebhook): Promise<void> {
  return retry(async () => {
    const response = await fetch(url, {
      method: "POST",
      headers: { ...headers, "content-type": "application/json" },
      body: new Uint8Array(body),
    });
    if (!response.ok) throw new Error(`${url} answered with status ${response.status}`);
  }, RETRY_OPTIONS);
}
