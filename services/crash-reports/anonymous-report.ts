import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_CLASS = /^[A-Za-z]*(Error|Exception)$/;
const SCRIPT_FILE = /\.(js|jsbundle|bundle)\b/;

/** A stack begins with the message, where a line of a note can look like a frame. */
function stackAfterMessage({ stack = '', message }: Error) {
  const start = stack.indexOf(`${message}\n`);
  return start < 0 ? '' : stack.slice(start + message.length);
}

/**
 * The class of an error and the places in our code that it passed through. Any message may quote
 * a name, a note or a time, and no filter can know them all, so no message is ever sent.
 */
export function describeThrown(
  thrown: unknown,
  parseStack: (stack: string) => StackFrame[],
): Exception {
  const error = thrown instanceof Error ? thrown : null;
  const frames = parseStack(error ? stackAfterMessage(error) : '')
    .filter(({ filename = '' }) => SCRIPT_FILE.test(filename))
    // A function can take its name from data. Source maps bring the real names back.
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
  return {
    type: error && ERROR_CLASS.test(error.name) ? error.name : 'Error',
    value: 'Message withheld',
    mechanism: { type: 'generic', handled: false },
    stacktrace: { frames },
  };
}

/** Lists what may leave, so that a field which a later SDK adds stays on the phone. */
export function keepAnonymousFields(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, release, environment, exception, debug_meta } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform: 'javascript',
    release,
    environment,
    exception,
    debug_meta,
  };
}
