import * as Sentry from "@sentry/react-native";
import { nativeDevice } from "../platform/device";
import type { CrashReporter } from "./crash-reporter";
import { redactEvent } from "./redact-event";

/** Also reports uncaught errors and unhandled rejections. Without `dsn` the SDK is not started. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: () => {} };
  }

  Sentry.init({
    dsn,
    release: `dearday@${nativeDevice.appVersion}`,
    initialScope: {
      contexts: { os: { name: nativeDevice.platform, version: nativeDevice.osVersion } },
    },
    // The native SDK bypasses beforeSend and stores undelivered events on disk.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    // The default integrations record console output, requests and device details.
    defaultIntegrations: false,
    integrations: [
      // Flushes a fatal error for up to 2 s before React Native ends the process.
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    beforeSend: redactEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
