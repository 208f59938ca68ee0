import { createHash, createHmac, timingSafeEqual } from "node:crypto";

export function hashText(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}

export function signMessage(secret: string, message: string | Buffer): string {
  return createHmac("sha256", secret).update(message).digest("hex");
}

export function isSignatureValid(secret: string, message: string | Buffer, signature: string) {
  // Hashing gives both operands the equal length that timingSafeEqual requires.
  return timingSafeEqual(
    Buffer.from(hashText(signMessage(secret, message))),
    Buffer.from(hashText(signature)),
  );
}
