// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { AppError, getErrorCode, type ErrorCode, type Language } from "@tarang/domain/common";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./en";
import { hi } from "./hi";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, hi },
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // Text is rendered by React Native, never as markup.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}

function isErrorCode(text: string): text is ErrorCode {
  return i18n.exists(text, { ns: "errors", keySeparator: false, nsSeparator: false });
}

/** The sentence for a failure, in the user's language. */
export function describeError(error: unknown): string {
  const code = getErrorCode(error);
  const replace = error instanceof AppError ? error.values : {};
  // A newer server may send a code that this version of the app does not know.
  const key: string = isErrorCode(code) ? code : "unknown";
  return i18n.t(key, { ns: "errors", defaultValue: key, replace });
}

/** A form field's message is either an error code from a schema or already a sentence. */
export function describeFieldError(message: string | undefined): string | undefined {
  return message && isErrorCode(message) ? describeError(new AppError(message)) : message;
}
