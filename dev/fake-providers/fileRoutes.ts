import { Router } from "express";
import type { FakeMediaStore } from "../FakeMediaStore";

export function createFileRoutes(_fake: FakeMediaStore): Router {
  return Router();
}
