import { Router } from "express";
import type { FakeCallProvider } from "../FakeCallProvider";

export function createCallRoutes(_fake: FakeCallProvider): Router {
  return Router();
}
