import type { Feature } from "../core";

export { notifyUsers, type Notice } from "./notifyUsers";

export const notificationsFeature: Feature = {};
