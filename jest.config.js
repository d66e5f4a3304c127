const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@sentry/react-native",
  "@?expo",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.tsx"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/jest-setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@dev/(.*)$": "<rootDir>/dev/$1",
      // The compiled build of this component lacks the worklet annotations.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // With an empty cache, the first test of a file also transpiles React Native's lazy imports.
  testTimeout: 120_000,
  // On two cores the default is a single process, whose heap grows with every test file.
  maxWorkers: "100%",
  workerIdleMemoryLimit: "1GB",
};
