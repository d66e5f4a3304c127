import type { BrowserContext } from "@playwright/test";

const THIRD_PARTY_MESSAGE_PATTERNS = [
  // Chromium logs every failed request, including those that the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // React Navigation passes this property to react-native-web.
  /^props\.pointerEvents is deprecated/,
];

/** Appends the warnings, errors and uncaught exceptions of every page in `context` to `problems`. */
export function collectConsoleProblems(context: BrowserContext, problems: string[]): void {
  context.on("weberror", (webError) => {
    problems.push(`uncaught: ${webError.error().stack ?? webError.error().message}`);
  });
  context.on("console", (message) => {
    const isProblem = message.type() === "warning" || message.type() === "error";
    const isThirdParty = THIRD_PARTY_MESSAGE_PATTERNS.some((pattern) =>
      pattern.test(message.text()),
    );
    if (isProblem && !isThirdParty) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
}
