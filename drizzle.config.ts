import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  schema: "./src/shared/database/schema.ts",
  out: "./src/shared/database/migrations",
  casing: "snake_case",
});
