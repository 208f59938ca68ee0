import express, { Router } from "express";
import type { FakeMediaStore } from "../FakeMediaStore";

/** Serves the fake's signed URLs, with the request limit of a Cloud Function. */
export function createFileRoutes(fake: FakeMediaStore): Router {
  const parseBody = express.raw({ type: () => true, limit: "32mb" });
  return Router().all("/", parseBody, async (request, response) => {
    const { method, query, headers } = request;
    const body = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
    const result = await fake.handleRequest({ method, query, headers, body });
    response.status(result.status).set(result.headers).send(result.body);
  });
}
