// No pattern can tell an address or a plate from other text, so a report is rebuilt from the fields that
// are known to hold neither. Breadcrumbs, request, user, extra data and error messages are left out.

const EVENT_FIELDS = ['event_id', 'timestamp', 'level', 'platform', 'release', 'dist', 'environment', 'sdk'];
const TAG_NAMES = ['operation', 'code', 'status', 'os'];
const IDENTIFIER = /^[\w$.<>?]{1,80}$/;
const SCRIPT_NAME = /^app:\/\/\/[\w.-]+\.(js|bundle|jsbundle)$/;
/** The engine's own messages, which can quote nothing but a property name in the code's style. */
const SAFE_MESSAGE =
  /^(undefined is not a function|Cannot (read|set) property '[a-z][a-zA-Z_]*' of (undefined|null))$/;

const pickFields = (source, names) =>
  Object.fromEntries(names.filter((name) => source?.[name] != null).map((name) => [name, source[name]]));

const keepIdentifier = (value) => (IDENTIFIER.test(value ?? '') ? value : undefined);

// The stack parser reads some lines of a multi-line message as frames; those have no column in a script.
const scrubFrames = (frames = []) =>
  frames
    .filter(({ filename, colno }) => SCRIPT_NAME.test(filename) && colno !== undefined)
    .map((frame) => ({
      ...pickFields(frame, ['filename', 'lineno', 'colno', 'in_app']),
      function: keepIdentifier(frame.function),
    }));

const scrubException = ({ type, value, mechanism, stacktrace }) => ({
  type: keepIdentifier(type) ?? 'Error',
  value: SAFE_MESSAGE.test(value) ? value : '[removed]',
  mechanism: mechanism && pickFields(mechanism, ['type', 'handled']),
  stacktrace: { frames: scrubFrames(stacktrace?.frames) },
});

/** Returns a copy of a Sentry event that holds no plate, address, email or token. */
export const scrubCrashEvent = (event) => ({
  // `debug_meta` links the frames to a source map.
  ...pickFields(event, [...EVENT_FIELDS, 'debug_meta']),
  tags: Object.fromEntries(
    Object.entries(pickFields(event.tags, TAG_NAMES)).filter(([, value]) => keepIdentifier(value)),
  ),
  exception: { values: (event.exception?.values ?? []).map(scrubException) },
});
