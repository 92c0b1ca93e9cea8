import iosPreset from "jest-expo/ios/jest-preset.js";

const ADAPTER_DIRECTORY = "<rootDir>/src/shared/device/adapters";
const ROOTS = ["<rootDir>/src", "<rootDir>/test"];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ROOTS,
    testMatch: ["**/*.test.tsx", `${ADAPTER_DIRECTORY}/**/*.test.ts`],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setupPhoneTests.ts"],
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list))",
    ],
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    createPhoneProject("ios"),
    createPhoneProject("android"),
    {
      displayName: "node",
      testEnvironment: "node",
      roots: ROOTS,
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: [ADAPTER_DIRECTORY],
      transform: iosPreset.transform,
      transformIgnorePatterns: ["/node_modules/(?!(fast-check|pure-rand)/)"],
    },
  ],
};
