/** Lets Expo's CLI run without internet: no account or version lookup, no telemetry and no DevTools download. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };
