// What went wrong with a calendar, and what to do about it.
import type { CalendarKind, CalendarProblem, CalendarSource } from '../storage/schema';
import { MAX_EVENTS, MAX_FILE_MB } from './ports';

/** `unconnected` came in a backup, and `none` is an account without calendars. */
type Trouble = CalendarProblem | 'unconnected' | 'none';

const LIMIT = String(MAX_EVENTS).replace(/\d{3}$/, ',$&');

const WORDS: Record<Trouble, string | Record<CalendarKind, string>> = {
  unconnected: 'Not connected on this phone. Connect it to read its events.',
  none: 'No calendar was found. Add one in your calendar app, then connect again.',
  denied: {
    device: 'Calendar access is not allowed. Allow full access in the phone’s settings.',
    google: 'Reading your calendars was not allowed. Sign in again, and allow it.',
  },
  signedOut: 'Google no longer accepts your sign-in. Sign in again.',
  refused: 'Google refuses this build of the app. Use the calendars on your phone instead.',
  popupBlocked: 'The browser blocked the sign-in window. Allow pop-ups, then try again.',
  missing: 'This calendar can no longer be found. Find it again, or disconnect it.',
  hidden: 'This calendar is hidden or not synced. Switch it on in your calendar app, then sync again.',
  busyOnly:
    'This calendar shows only free and busy, so no keyword can be found in it. Ask its owner to share the details, or give the keyword’s link another calendar.',
  offline: {
    device:
      'You are offline, so changes made elsewhere could not be fetched. Sync again once you are online.',
    google: 'You are offline, so Google could not be reached. Sync again once you are online.',
  },
  unreachable: 'Google could not be reached. Check your connection, then sync again.',
  busy: 'Google is busy or having trouble. Try again in a few minutes.',
  timedOut: 'The calendar did not answer in time. Try again.',
  failed: 'The calendar could not be read. Try again.',
  incomplete: 'Only part of the calendar arrived, so none of it was used. Try again.',
  empty:
    'The calendar came back with no events, so what was read before still counts. If it is empty, tap Sync now.',
  malformed:
    'An event has dates or repeats that cannot be read. Correct or delete it in your calendar, then try again.',
  tooMany: `The coming year has more than the limit of ${LIMIT} events. Choose a smaller calendar.`,
  notCalendar:
    'That file is not a whole calendar. Export an .ics file in UTF-8 from your calendar app, and choose that.',
  tooBig: `That file is over the limit of ${MAX_FILE_MB} MB, or has too many repeating events to work out. Export a smaller calendar.`,
  unknownZone:
    'An event names a time zone that the file does not define. Export the calendar again, with its time zones.',
};

export function problemWords(trouble: Trouble, kind: CalendarKind): string {
  const words = WORDS[trouble];
  return typeof words === 'string' ? words : words[kind];
}

export type Remedy = 'connect' | 'signIn' | 'find' | 'settings';

/** What is wrong with a chosen calendar, and the button that helps, where that is not Sync now. */
export function troubleOf({ kind, connection, lastError }: CalendarSource) {
  const trouble = connection ? lastError : 'unconnected';
  const remedies: Partial<Record<Trouble, Remedy>> = {
    unconnected: 'connect',
    denied: kind === 'device' ? 'settings' : 'signIn',
    signedOut: 'signIn',
    missing: 'find',
    // The phones' sign-in library does not always say that access was taken away.
    failed: kind === 'google' ? 'signIn' : undefined,
  };
  return trouble && { words: problemWords(trouble, kind), remedy: remedies[trouble] ?? null };
}
