// Expo's types declare every environment variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    DEV_BIND_HOST?: string;
    DEV_DATA_DIRECTORY?: string;
    DEV_PUBLIC_HOST?: string;
    EXPO_PUBLIC_DEV_HOST?: string;
    EXPO_PUBLIC_FIREBASE_API_KEY?: string;
    EXPO_PUBLIC_FIREBASE_APP_ID?: string;
    EXPO_PUBLIC_FIREBASE_PROJECT_ID?: string;
  }
}
