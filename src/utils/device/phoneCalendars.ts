import {
  AttendeeStatus,
  CalendarAccessLevel,
  EntityTypes,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
} from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import {
  CalendarError,
  type CalendarEvent,
  type CalendarProvider,
  MAX_EVENTS,
  type Period,
} from '../calendars/ports';
import { DAY, MINUTE } from '../planning/units';

const isAndroid = Platform.OS === 'android';
const READ = 'android.permission.READ_CALENDAR';
/** iOS spells it with two Ls. */
const CANCELLED = ['canceled', 'cancelled'];

// On Android, Expo's own calls also want leave to write, which this app does not declare.
const hasAccess = async () =>
  isAndroid ? PermissionsAndroid.check(READ) : (await getCalendarPermissions()).granted;
const askForAccess = async () =>
  isAndroid
    ? (await PermissionsAndroid.request(READ)) === 'granted'
    : (await requestCalendarPermissions()).granted;

/** On Android, Expo writes dates in the digits of the phone's language. India's scripts have their zero at 6. */
function asciiDigit(digit: string) {
  const code = digit.charCodeAt(0);
  return String((code - (code >= 0x900 && code < 0xe00 ? 6 : 0)) % 16);
}

const instant = (date: string | Date | null | undefined) =>
  new Date(typeof date === 'string' ? date.replace(/[^ -~]/g, asciiDigit) : (date ?? NaN)).getTime();

/**
 * Android's all-day events run between UTC midnights. An iPhone's run from local midnight to the last
 * day's 23:59:59. Rounding also absorbs an offset that is an hour out, as it can be after travel.
 */
function timesOf({ startDate, endDate, allDay }: ExpoCalendarEvent, { offsetAt }: Period) {
  const [start, end] = [instant(startDate), instant(endDate)];
  if (!allDay || Number.isNaN(start + end)) return { start, end, allDay: false };
  const midnight = (at: number) => Math.round((at + (isAndroid ? 0 : offsetAt(at) * MINUTE)) / DAY) * DAY;
  return { start: midnight(start), end: Math.max(midnight(end), midnight(start) + DAY), allDay };
}

const sameAddress = (a: string | undefined, b: string | undefined) =>
  Boolean(a) && a?.toLowerCase() === b?.toLowerCase();

/** Gives a test for one calendar's events. Only an invitation can be declined, and a series is asked about once. */
function declinedIn({ ownerAccount }: ExpoCalendar) {
  const known = new Map<string, boolean>();
  return async (event: ExpoCalendarEvent) => {
    const isInvitation = isAndroid
      ? event.organizerEmail && !sameAddress(event.organizerEmail, ownerAccount)
      : event.organizer?.isCurrentUser === false;
    if (!isInvitation) return false;
    const key = event.isDetached ? `${event.id} ${event.startDate}` : event.id;
    if (!known.has(key)) {
      const mine = (await event.getAttendees()).find(({ isCurrentUser, email }) =>
        isAndroid ? sameAddress(email, ownerAccount) : isCurrentUser,
      );
      known.set(key, mine?.status === AttendeeStatus.DECLINED);
    }
    return known.get(key);
  };
}

async function eventsIn(calendar: ExpoCalendar, period: Period, signal: AbortSignal) {
  // Android would answer with no events, and no error.
  if (calendar.isVisible === false || calendar.isSynced === false) throw new CalendarError('hidden');
  const isDeclined = declinedIn(calendar);
  const events: CalendarEvent[] = [];
  for (const event of await calendar.listEvents(new Date(period.start), new Date(period.end))) {
    if (signal.aborted) throw new CalendarError('timedOut');
    if (CANCELLED.includes(event.status) || (await isDeclined(event))) continue;
    if (events.push({ id: event.id, title: event.title ?? '', ...timesOf(event, period) }) > MAX_EVENTS)
      break;
  }
  return events;
}

export const phoneCalendars: CalendarProvider = {
  async connect() {
    if (!(await askForAccess())) throw new CalendarError('denied');
    return true;
  },
  async calendars() {
    if (!(await hasAccess())) throw new CalendarError('denied');
    // Without the entity type, iOS would ask for Reminders too.
    return (await getCalendars(EntityTypes.EVENT)).map((calendar) => ({
      id: calendar.id,
      title: calendar.title ?? '',
      account: calendar.source?.name ?? '',
      // Only Android says.
      isBusyOnly: calendar.accessLevel === CalendarAccessLevel.FREEBUSY,
      events: (period, signal) => eventsIn(calendar, period, signal),
    }));
  },
  /** Only the user can take a permission back. */
  disconnect: async () => {},
};
