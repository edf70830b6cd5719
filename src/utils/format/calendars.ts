import { t } from '@lingui/core/macro';

/** The titles of calendars that have none. They are stored and matched, so only `calendarName` translates them. */
// eslint-disable-next-line lingui/no-unlocalized-strings
export const UNTITLED = { calendar: 'Untitled calendar', file: 'Calendar file' };

export function calendarName({ title }: { title: string }) {
  if (title === UNTITLED.calendar) return t`Untitled calendar`;
  if (title === UNTITLED.file) return t`Calendar file`;
  // A calendar from a backup has no title if that was an email address.
  return title || t`Personal calendar`;
}
