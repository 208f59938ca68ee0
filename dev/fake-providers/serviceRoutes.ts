import { deserialize, serialize } from "node:v8";
import { AppError } from "@tarang/domain/common";
import express, { Router } from "express";
import type { FakeServices } from "../fakeServices";
import type { RemoteResult } from "../remoteServices";

type Service = Record<string, ((...parameters: unknown[]) => Promise<unknown>) | undefined>;

async function invokeMethod(
  service: Service,
  method: string,
  parameters: unknown[],
): Promise<RemoteResult> {
  try {
    return { value: await service[method]?.(...parameters) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { appError: { code: error.code, values: error.values } };
  }
}

/** The serving end of `connectRemoteServices`. */
export function createServiceRoutes(fakes: FakeServices): Router {
  const services = fakes as unknown as Record<string, Service | undefined>;
  const parseBody = express.raw({ type: () => true, limit: "40mb" });
  return Router().post("/services/:name/:method", parseBody, async (request, response) => {
    const { name, method } = request.params;
    const service = services[name];
    if (!service?.[method]) throw new Error(`The fake ${name} has no method ${method}`);
    const parameters = deserialize(request.body as Buffer) as unknown[];
    response.send(serialize(await invokeMethod(service, method, parameters)));
  });
}
