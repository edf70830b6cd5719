// What went wrong with a calendar, and what to do about it.
import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import type { CalendarKind, CalendarProblem, CalendarSource } from '../storage/schema';
import { MAX_EVENTS, MAX_FILE_MB } from './ports';

/** `unconnected` came in a backup, and `none` is an account without calendars. */
type Trouble = CalendarProblem | 'unconnected' | 'none';

const WORDS: Record<Trouble, MessageDescriptor | Record<CalendarKind, MessageDescriptor>> = {
  unconnected: msg`Not connected on this phone. Connect it to read its events.`,
  none: msg`No calendar was found. Add one in your calendar app, then connect again.`,
  denied: {
    device: msg`Calendar access is not allowed. Allow full access in the phone’s settings.`,
    google: msg`Reading your calendars was not allowed. Sign in again, and allow it.`,
  },
  signedOut: msg`Google no longer accepts your sign-in. Sign in again.`,
  refused: msg`Google refuses this build of the app. Use the calendars on your phone instead.`,
  popupBlocked: msg`The browser blocked the sign-in window. Allow pop-ups, then try again.`,
  missing: msg`This calendar can no longer be found. Find it again, or disconnect it.`,
  hidden: msg`This calendar is hidden or not synced. Switch it on in your calendar app, then sync again.`,
  busyOnly: msg`This calendar shows only free and busy, so no keyword can be found in it. Ask its owner to share details, or link another calendar.`,
  offline: {
    device: msg`You are offline, so changes made elsewhere could not be fetched. Sync again once you are online.`,
    google: msg`You are offline, so Google could not be reached. Sync again once you are online.`,
  },
  unreachable: msg`Google could not be reached. Check your connection, then sync again.`,
  busy: msg`Google is busy or having trouble. Try again in a few minutes.`,
  timedOut: msg`The calendar did not answer in time. Try again.`,
  failed: msg`The calendar could not be read. Try again.`,
  incomplete: msg`Only part of the calendar arrived, so none of it was used. Try again.`,
  empty: msg`The calendar came back with no events, so what was read before still counts. If it is empty, tap Sync now.`,
  malformed: msg`An event has dates or repeats that cannot be read. Correct or delete it in your calendar, then try again.`,
  tooMany: msg`The coming year has more than the limit of ${plural(MAX_EVENTS, { one: '# event', other: '# events' })}. Choose a smaller calendar.`,
  notCalendar: msg`That file is not a whole calendar. Export an .ics file in UTF-8 from your calendar app, and choose that.`,
  tooBig: msg`That file is over the limit of ${MAX_FILE_MB} MB, or has too many repeating events to work out. Export a smaller calendar.`,
  unknownZone: msg`An event names a time zone that the file does not define. Export the calendar again, with its time zones.`,
};

export function problemWords(trouble: Trouble, kind: CalendarKind): string {
  const words = WORDS[trouble];
  return t('id' in words ? words : words[kind]);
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
