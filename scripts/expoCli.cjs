// CommonJS, so that both Playwright and the ES module scripts can import it.

exports.EXPO_CLI_PATH = require.resolve("expo/bin/cli");

/** Keeps Expo's CLI off the internet: no account or version lookup, no telemetry and no DevTools download. */
exports.EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };
