import { Router } from "express";
import type { FakePaymentGateway } from "../FakePaymentGateway";

export function createPaymentRoutes(_fake: FakePaymentGateway): Router {
  return Router();
}
