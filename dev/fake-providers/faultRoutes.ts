import { setTimeout } from "node:timers/promises";
import { Router } from "express";

const SLOW_DELAY_MS = 5000;

/** `PUT /faults/{service}/{fail|slow|none}` breaks or repairs one fake's methods and pages. */
export function createFaultRoutes(): Router {
  const modesByService = new Map<string, string>();
  return Router()
    .put("/faults/:service/:mode", ({ params }, response) => {
      modesByService.set(params.service, params.mode);
      response.sendStatus(204);
    })
    .use(["/services/:service", "/:service"], async (request, response, next) => {
      const mode = modesByService.get(String(request.params.service));
      if (mode === "fail") return void response.sendStatus(503);
      if (mode === "slow") await setTimeout(SLOW_DELAY_MS);
      next();
    });
}
