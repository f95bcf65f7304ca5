const STACK_FRAMES = 5;
/** Enough to tell which query it was. A batch's placeholders run to pages, and are slow to search. */
const QUERY_CHARACTERS = 200;

/** Where a library's message can repeat what it was given. */
const PRIVATE_PARTS = [
  // The values of a failed query, and anything else below the first line.
  /\n[^]*/g,
  // A shared file is named after the client, and such a name has no colon.
  /[^:\s][^:]*\.(?:zip|pdf|jpe?g|png|heic|webp)\S*/gi,
  /\B["'“‘«].*["'”’»]/g,
  /\S+(?::\/\/|@)\S+/g,
  /Bearer \S+|[\w-]{40,}/g,
];

/** The error and, in order, what caused it. */
export function causesOf(error: unknown): unknown[] {
  return error instanceof Error && error.cause ? [error, ...causesOf(error.cause)] : [error];
}

function redact(message: string): string {
  // Expo puts the native cause on a line of its own.
  const lines = message.startsWith('Failed query')
    ? [message.slice(0, QUERY_CHARACTERS)]
    : message.split('\n→ ');
  return lines.map((line) => PRIVATE_PARTS.reduce((text, part) => text.replace(part, '…'), line)).join(' ');
}

function summarize(error: unknown): string {
  const { name, code, status, message = String(error) } = Object(error) as Record<string, unknown>;
  return [name, code, status, redact(String(message))].filter(Boolean).join(' ');
}

/** A stack begins with the whole message. */
function framesOf(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  const lines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return lines.filter((line) => /^\s+at /.test(line)).slice(0, STACK_FRAMES);
}

/** What a log may hold of an error: its causes and where it was thrown, with no token and no client's text. */
export function errorTrace(error: unknown): string {
  const causes = causesOf(error);
  return [causes.map(summarize).join(' ← '), ...framesOf(causes.at(-1))].join('\n');
}
