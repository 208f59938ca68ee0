import { deserialize, serialize } from "node:v8";
import { AppError, type ErrorCode, type ErrorValues } from "@tarang/domain/common";
import type { Services } from "../functions/src/services/Services";
import { createSmtpEmailSender } from "../functions/src/services/smtpEmailSender";
import { EMAIL_FROM, getProvidersUrl, SMTP_URL } from "./settings";

export interface RemoteResult {
  value?: unknown;
  appError?: { code: ErrorCode; values: ErrorValues };
}

async function callRemoteMethod(service: string, method: string, parameters: unknown[]) {
  const response = await fetch(`${getProvidersUrl()}/services/${service}/${method}`, {
    method: "POST",
    body: new Uint8Array(serialize(parameters)),
  });
  if (!response.ok) throw new Error(`${service}.${method} failed: ${await response.text()}`);
  const { value, appError } = deserialize(
    Buffer.from(await response.arrayBuffer()),
  ) as RemoteResult;
  if (appError) throw new AppError(appError.code, appError.values);
  return value;
}

/** Forwards each method, all of which are asynchronous, to the fake of the same name. */
function connectService<Name extends keyof Services>(service: Name) {
  const getMethod = (_target: object, method: string) =>
    // `await` looks for a `then` method.
    method === "then"
      ? undefined
      : (...parameters: unknown[]) => callRemoteMethod(service, method, parameters);
  return new Proxy({}, { get: getMethod }) as NonNullable<Services[Name]>;
}

/** Processes share no memory, so all of them use the fakes that dev/fake-providers hosts. */
export function connectRemoteServices(): Required<Services> {
  return {
    emailSender: createSmtpEmailSender({ url: SMTP_URL, from: EMAIL_FROM }),
    smsSender: connectService("smsSender"),
    pushSender: connectService("pushSender"),
    fileStorage: connectService("fileStorage"),
    paymentGateway: connectService("paymentGateway"),
    callProvider: connectService("callProvider"),
  };
}
