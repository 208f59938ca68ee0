import AsyncStorage from "@react-native-async-storage/async-storage";
import { FUNCTIONS_REGION } from "@tarang/domain/common";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import type { FirebaseClients } from "./firebaseBackend";

export function initializePhoneFirebase(options: FirebaseOptions): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
