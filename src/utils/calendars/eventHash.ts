/**
 * What is stored in place of an event's id: two 32-bit FNV-style hashes. An event that comes back with its title
 * hidden is known by it, so it must stay the same in every version.
 */
export function eventHash(salt: string, id: string): string {
  const text = salt + id;
  let [first, second] = [0x811c9dc5, text.length];
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second ^ code, 0x5bd1e995) ^ (second >>> 15);
  }
  return `${(first >>> 0).toString(36)}.${(second >>> 0).toString(36)}`;
}
