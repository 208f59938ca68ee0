import { FUNCTIONS_REGION } from "@tarang/domain/common";

/** The `demo-` prefix keeps the Firebase tools away from real services. */
export const PROJECT_ID = "demo-tarang";
export const LOOPBACK_HOST = "127.0.0.1";

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  functionsInspector: 9229,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  providers: 4010,
  smtp: 2525,
  phone: 8081,
  preview: 8082,
};

export const SIGNING_SECRET = "development-only-signing-secret-0123456789";
export const SMTP_URL = `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`;
export const EMAIL_FROM = "Tarang <no-reply@tarang.test>";
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}`;

export function getProvidersUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.providers}`;
}

export function getFunctionsUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/** Points the Admin SDK at the emulators, and keeps the tools off the network. */
export const EMULATOR_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: "none",
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
  FUNCTIONS_DISCOVERY_TIMEOUT: "120",
  NO_UPDATE_NOTIFIER: "1",
};
