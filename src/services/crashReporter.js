import { captureException, init } from '@sentry/react-native';

/**
 * @typedef {object} CrashReporter
 * @property {(error: Error) => void} reportError
 */

function scrubException({ type, mechanism, stacktrace }) {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && {
      // A line of a multi-line message can parse as a frame, but has no line number.
      frames: stacktrace.frames.filter((frame) => frame.lineno !== undefined),
    },
  };
}

/** Keeps only what locates an error in the code. Messages go too, as they can quote user content. */
function scrubEvent({
  event_id,
  timestamp,
  platform,
  level,
  release,
  environment,
  sdk,
  debug_meta,
  exception,
}) {
  const values = exception?.values.map(scrubException);
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    sdk,
    debug_meta,
    exception: { values },
  };
}

/** @returns {CrashReporter} */
export function createCrashReporter({ dsn, release }) {
  init({
    dsn,
    release,
    sendDefaultPii: false,
    // Native reports would bypass beforeSend, and would be stored while Sentry is unreachable.
    enableNative: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { reportError: (error) => captureException(error) };
}
