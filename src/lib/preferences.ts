import AsyncStorage from "@react-native-async-storage/async-storage";
import { LANGUAGES } from "@tarang/domain/common";
import { getLocales } from "expo-localization";
import { z } from "zod";
import { i18n } from "../i18n";
import { Store } from "./store";

const STORAGE_KEY = "preferences";

const preferencesSchema = z.object({
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  language: z.enum(["system", ...LANGUAGES]).catch("system"),
});

/** Settings of this phone. They outlast a sign-out. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesStore = new Store<Preferences>(preferencesSchema.parse({}));

async function applyPreferences(preferences: Preferences): Promise<void> {
  preferencesStore.set(preferences);
  const phoneLanguage = getLocales()[0].languageCode === "hi" ? "hi" : "en";
  await i18n.changeLanguage(
    preferences.language === "system" ? phoneLanguage : preferences.language,
  );
}

export async function restorePreferences(): Promise<void> {
  const stored = (await AsyncStorage.getItem(STORAGE_KEY)) ?? "{}";
  await applyPreferences(preferencesSchema.parse(JSON.parse(stored)));
}

export async function updatePreferences(patch: Partial<Preferences>): Promise<void> {
  const preferences = { ...preferencesStore.get(), ...patch };
  await applyPreferences(preferences);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
