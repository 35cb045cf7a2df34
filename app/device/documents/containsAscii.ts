/** Searches `bytes` without decoding them, which would copy a file of several megabytes. */
export function containsAscii(bytes: Uint8Array, text: string): boolean {
  const firstCode = text.charCodeAt(0);
  const codes = Array.from(text, (character) => character.charCodeAt(0));
  let index = bytes.indexOf(firstCode);
  while (index !== -1) {
    if (codes.every((code, offset) => bytes[index + offset] === code)) return true;
    index = bytes.indexOf(firstCode, index + 1);
  }
  return false;
}
