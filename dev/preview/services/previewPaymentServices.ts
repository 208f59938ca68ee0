import type { PaymentServices } from "../../../src/services/payments/PaymentServices";

/** Stands in for the phone's in-app browser: a frame over the app, with a close button. */
function openCheckout(checkoutUrl: string): Promise<string | null> {
  const overlay = document.createElement("div");
  const closeButton = Object.assign(document.createElement("button"), {
    textContent: "Close checkout",
  });
  const frame = Object.assign(document.createElement("iframe"), {
    title: "Checkout",
    src: checkoutUrl,
  });
  overlay.style.cssText =
    "position:fixed;inset:0;z-index:10000;display:flex;flex-direction:column;background:#fff";
  closeButton.style.cssText = "height:48px;border:0;font-size:16px";
  frame.style.cssText = "flex:1;border:0";
  overlay.append(closeButton, frame);
  document.body.append(overlay);

  return new Promise((resolve) => {
    function closeCheckout(callbackUrl: string | null) {
      window.removeEventListener("message", handleMessage);
      overlay.remove();
      resolve(callbackUrl);
    }
    function handleMessage({ source, data }: MessageEvent<string>) {
      if (source === frame.contentWindow) closeCheckout(data);
    }
    window.addEventListener("message", handleMessage);
    closeButton.addEventListener("click", () => closeCheckout(null));
  });
}

export function createPreviewPaymentServices(): PaymentServices {
  return { paymentService: { openCheckout } };
}
