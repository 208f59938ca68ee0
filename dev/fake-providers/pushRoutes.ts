import { Router } from "express";
import type { FakePush } from "../FakePush";

/** The phone's side of the push provider. */
export function createPushRoutes(fake: FakePush): Router {
  return Router()
    .post("/tokens", (_request, response) => {
      response.send(`push-${crypto.randomUUID()}`);
    })
    .delete("/tokens/:token", ({ params }, response) => {
      fake.revokeToken(params.token);
      response.sendStatus(204);
    })
    .post("/tokens/:token/deliveries", ({ params }, response) => {
      response.json(fake.takeQueuedMessages(params.token));
    });
}
