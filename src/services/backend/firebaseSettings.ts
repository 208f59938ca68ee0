import type { FirebaseOptions } from "firebase/app";
import { z } from "zod";

const settingSchema = z.string("not set").min(1, "empty");

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: settingSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: settingSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: settingSchema,
});

/** Throws an error that names each missing variable. */
export function parseFirebaseSettings(environment: Record<string, unknown>): FirebaseOptions {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid app configuration:\n${z.prettifyError(error)}`);
  return {
    apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
