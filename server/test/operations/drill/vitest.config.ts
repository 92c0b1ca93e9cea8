import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["**/*.drill.ts"],
    reporters: "verbose",
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
