import type { KnipConfig } from "knip";

// Knip evaluates app.config.ts, which requires this variable.
process.env.EXPO_PUBLIC_API_URL = "https://api.dearday.example";

export default {
  entry: [
    "dev/{index.tsx,app.config.ts,metro.config.js}",
    "dev/scripts/*.ts",
    "dev/benchmarks/phone/{main,first-call}.ts",
  ],
  ignore: ["**/*.gen.ts"],
} satisfies KnipConfig;
