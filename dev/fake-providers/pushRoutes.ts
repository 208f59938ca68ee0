import { Router } from "express";
import type { FakePush } from "../FakePush";

export function createPushRoutes(_fake: FakePush): Router {
  return Router();
}
