import react from "@vitejs/plugin-react";
import { resolve } from "node:path";
import { defineConfig } from "vite";

export default defineConfig({
  root: import.meta.dirname,
  base: "/portal/",
  plugins: [react()],
  build: {
    // The Content-Security-Policy allows no data: fonts.
    assetsInlineLimit: 0,
    rolldownOptions: { input: ["index.html", "pair.html"].map((fileName) => resolve(import.meta.dirname, fileName)) },
  },
});
