import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

/**
 * Copies the allow-listed fields of `event`. Error messages are not among them, because any message
 * can quote a name, a note or an address.
 */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.filter(hasSourcePosition) },
  };
}

// `Error.stack` starts with the message, and the SDK parses a message line with a slash as a frame.
function hasSourcePosition(frame: StackFrame): boolean {
  return frame.lineno !== undefined && frame.colno !== undefined;
}
