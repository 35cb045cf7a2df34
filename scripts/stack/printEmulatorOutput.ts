const ROUTINE_LINE_PATTERNS = [
  // The rest of the start-up banner.
  /^\s*([┌├│└]|Emulator Hub|Other reserved ports|Issues\? Report|$)/,
  /will drop support for Java/,
  // Printed for every call.
  /Beginning execution of|Finished "|Callable request verification passed/,
  /Loaded environment variables/,
];

/** Prints reloads, warnings and function logs. */
export function printEmulatorOutput(line: string): void {
  if (!ROUTINE_LINE_PATTERNS.some((pattern) => pattern.test(line))) console.log(line);
}
