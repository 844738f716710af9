// Expo replaces these expressions with their values when it bundles the app.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_API_PORT?: string;
    EXPO_PUBLIC_MONITORING_URL?: string;
  }
}
