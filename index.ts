import { registerApp } from "./src/app/registerApp";
import { createFirebaseBackend } from "./src/services/backend/firebaseBackend";
import { parseFirebaseSettings } from "./src/services/backend/firebaseSettings";
import { initializePhoneFirebase } from "./src/services/backend/phoneFirebase";
import { createPhoneServices } from "./src/services/phoneServices";

// Expo inlines a variable only where it is spelled out in full.
const settings = parseFirebaseSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

registerApp(createPhoneServices(createFirebaseBackend(initializePhoneFirebase(settings))));
