import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,test,dev}/**/*.test.ts"],
    globalSetup: "./test/support/globalSetup.ts",
    setupFiles: "./test/support/passwordHashCost.ts",
    // No test mocks a module, so a worker can reuse its imports across files.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
