import path from "node:path";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: {
    alias: {
      "@": path.resolve(import.meta.dirname, "src"),
      "@dev": path.resolve(import.meta.dirname, "dev"),
    },
  },
  test: {
    projects: [
      { extends: true, test: { name: "unit", include: ["{src,dev}/**/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "api",
          include: ["e2e/api/**/*.test.ts"],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
