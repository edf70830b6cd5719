/**
 * Two 32-bit hashes, so that a changed text is never taken for the old one. It takes four bytes at a time, because
 * Hermes interprets the loop and every tap hashes a year of mornings.
 */
export function fingerprintOf(text: string): string {
  // The spaces fill up the last four bytes.
  const bytes = new TextEncoder().encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  let [first, second] = [0x811c9dc5, text.length];
  for (let index = 0; index < words.length; index++) {
    const word = words[index] as number;
    first = Math.imul(first ^ word, 0x85ebca6b);
    first ^= first >>> 13;
    second = Math.imul(second ^ word, 0x5bd1e995);
    second ^= second >>> 15;
  }
  return `${(first >>> 0).toString(36)}.${(second >>> 0).toString(36)}`;
}
