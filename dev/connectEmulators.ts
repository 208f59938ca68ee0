import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import type { Backend } from "../src/services";
import {
  createFirebaseBackend,
  type FirebaseClients,
} from "../src/services/backend/firebaseBackend";
import { PORTS, PROJECT_ID } from "./settings";

export const EMULATOR_FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: "emulator" };

export function createEmulatorBackend(clients: FirebaseClients, host: string): Backend {
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, PORTS.functions);
  return createFirebaseBackend(clients);
}
