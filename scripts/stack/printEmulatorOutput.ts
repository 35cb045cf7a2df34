const ROUTINE_LINE_PATTERNS = [
  // The rest of the start-up banner.
  /^\s*([┌├│└]|Emulator Hub|Other reserved ports|Issues\? Report|$)/,
  /will drop support for Java/,
  // The CLI's informational lines, and the one that the SDK logs for every call.
  /^i /,
  /Callable request verification passed/,
];

/** Prints reloads, warnings and function logs. */
export function printEmulatorOutput(line: string): void {
  if (!ROUTINE_LINE_PATTERNS.some((pattern) => pattern.test(line))) console.log(line);
}
