import { t } from '@lingui/core/macro';

/** A calendar from a backup has no title if that was an email address. */
export const calendarName = ({ title }: { title: string }) => title || t`Personal calendar`;
