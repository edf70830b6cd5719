// A browser has no calendars, so the preview's is a file. It is held outside the database, as a phone's is.
import { getDocumentAsync } from 'expo-document-picker';

import { readCalendarFile } from '../calendars/ics/file';
import { CalendarError, type CalendarProvider, MAX_FILE_MB, type OfferedCalendar } from '../calendars/ports';

const HELD = 'calendar.ics';

const folder = () => navigator.storage.getDirectory();

function unlessMissing(error: unknown) {
  if ((error as DOMException).name !== 'NotFoundError') throw error;
  return null;
}

async function calendarIn(file: File): Promise<OfferedCalendar> {
  if (file.size > MAX_FILE_MB * 1e6) throw new CalendarError('tooBig');
  const { title, events } = readCalendarFile(new Uint8Array(await file.arrayBuffer()));
  return { id: HELD, title, account: '', events };
}

/** Decoding a large file holds the page up for a moment, so that is done once for each. */
let parsed: { stamp: string; calendar: OfferedCalendar } | null = null;
const stampOf = ({ size, lastModified }: File) => `${size} ${lastModified}`;

export const phoneCalendars: CalendarProvider = {
  /** Another file takes the place of the one before, once it has proved to be a calendar. */
  async connect() {
    const picked = await getDocumentAsync({ type: ['.ics', 'text/calendar'], base64: false });
    const file = picked.assets?.[0]?.file;
    if (!file) return false;
    const calendar = await calendarIn(file);
    const handle = await (await folder()).getFileHandle(HELD, { create: true });
    await file.stream().pipeTo(await handle.createWritable());
    parsed = { stamp: stampOf(await handle.getFile()), calendar };
    return true;
  },
  async calendars() {
    const file = await (await (await folder()).getFileHandle(HELD).catch(unlessMissing))?.getFile();
    if (!file) return [];
    if (parsed?.stamp !== stampOf(file)) parsed = { stamp: stampOf(file), calendar: await calendarIn(file) };
    return [parsed.calendar];
  },
  async disconnect() {
    parsed = null;
    await (await folder()).removeEntry(HELD).catch(unlessMissing);
  },
};
