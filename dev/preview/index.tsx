import { FUNCTIONS_REGION } from "@tarang/domain/common";
import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import { browserLocalPersistence, initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { registerApp } from "../../src/app/registerApp";
import { createEmulatorBackend, EMULATOR_FIREBASE_OPTIONS } from "../connectEmulators";
import { withDatabaseLog } from "./databaseLog";
import { PreviewPage } from "./PreviewPage";
import { createPreviewServices } from "./services/previewServices";

/** Makes the browser's text inputs and switches look like the phone's. */
const PHONE_CONTROL_STYLES =
  "input,textarea{outline:none} textarea{field-sizing:content} div:has(+input[role=switch]){background:white!important}";

const app = initializeApp(EMULATOR_FIREBASE_OPTIONS);
const backend = createEmulatorBackend(
  {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  },
  location.hostname,
);

// `/` shows the dev panel beside a phone-sized frame, which loads the app alone from `/?app`.
const parameters = new URLSearchParams(location.search);
if (parameters.has("app")) {
  document.head.insertAdjacentHTML("beforeend", `<style>${PHONE_CONTROL_STYLES}</style>`);
  // NetInfo listens to `navigator.connection`, which Chromium does not notify on going offline.
  const { connection } = navigator as { connection?: EventTarget };
  for (const type of ["online", "offline"]) {
    addEventListener(type, () => connection?.dispatchEvent(new Event("change")));
  }
  const database = withDatabaseLog(backend.database);
  registerApp(createPreviewServices({ ...backend, database }, parameters.get("link")));
  const token = parameters.get("token");
  history.replaceState(null, "", "/?app");
  if (token) void backend.auth.signInWithToken(token);
} else {
  registerRootComponent(() => <PreviewPage auth={backend.auth} />);
}
