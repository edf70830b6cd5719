// A file's text. A line is parsed only when it is asked for, so a faulty one harms nothing else.
import ICAL from 'ical.js';

import { CalendarError } from '../ports';

const [TAB, LF, CR, SPACE] = [9, 10, 13, 32];

/** A long line may be folded in the middle of a character, so it is joined while it is still bytes. */
function unfolded(bytes: Uint8Array): Uint8Array {
  const joined = new Uint8Array(bytes.length);
  let length = 0;
  for (let at = 0; at < bytes.length; at++) {
    if ((bytes[at] === LF || bytes[at] === CR) && (bytes[at + 1] === SPACE || bytes[at + 1] === TAB)) {
      if (joined[length - 1] === CR) length -= 1;
      at += 1;
    } else joined[length++] = bytes[at] ?? 0;
  }
  return joined.subarray(0, length);
}

export function calendarText(bytes: Uint8Array): string {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(unfolded(bytes)).trim();
    const isWhole = text.match(/^BEGIN:VEVENT/gim)?.length === text.match(/^END:VEVENT/gim)?.length;
    if (/^BEGIN:VCALENDAR/i.test(text) && isWhole && /END:VCALENDAR/i.test(text.slice(-30))) return text;
  } catch {}
  throw new CalendarError('notCalendar');
}

/** The lines inside each component of this name, such as VEVENT. */
export const componentsOf = (text: string, name: string) =>
  text
    .split(new RegExp(`[\r\n]BEGIN:(?:${name})`, 'i'))
    .slice(1)
    .map((rest) => rest.split(new RegExp(`[\r\n]END:(?:${name})`, 'i'), 1).join());

/** Has ical.js leave values as written. It would drop the offset from 20270115T180000+0100, unread. */
const AS_WRITTEN = { value: {}, param: {}, property: {}, propertyGroups: false };

function propertyIn(line: string): { params: Record<string, string | undefined>; value: string } {
  try {
    const [, params, , value] = ICAL.parse.property(line, AS_WRITTEN) as [string, object, string, string];
    return { params: { ...params }, value: value.trim() };
  } catch {
    // The whole line is no date and no rule, but still has a title's words.
    return { params: {}, value: line };
  }
}

/** A line that starts with no name was wrapped by hand, and belongs to the one before. */
const VALUE = /[;:][^\r\n]*(?:[\r\n]+(?![\w-]+[;:])[^\r\n]+)*/.source;

export const propertiesOf = (component: string, name: string) =>
  (component.match(new RegExp(`[\r\n]${name}${VALUE}`, 'gi')) ?? []).map((line) => propertyIn(line.trim()));

export const textOf = (component: string, name: string) =>
  (propertiesOf(component, name)[0]?.value ?? '').replace(/\\(.)/g, (_, sign: string) =>
    sign.replace(/n/i, ' '),
  );
