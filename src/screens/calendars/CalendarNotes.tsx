import { plural, t } from '@lingui/core/macro';

import { Fill, Icon, Remark, Touchable } from '../../components';
import { useUnreadCalendar } from '../../hooks/useCalendars';
import { space } from '../../utils/theme/theme';
import { useOpenCalendars } from './useOpenCalendars';

const LINE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.s,
  paddingHorizontal: space.s,
} as const;

function wordsOf({ cause, name, days, hasUsual }: NonNullable<ReturnType<typeof useUnreadCalendar>>) {
  switch (cause) {
    case 'notSubscribed':
      return t`Calendars are not read without the subscription.`;
    case 'storeSilent':
      return t`Calendars are not read until the store can be reached.`;
    case 'cannotSave':
      return t`Calendars are not read while nothing can be saved.`;
    case 'needsUser':
      return t`“${name}” is not being read, and needs your attention.`;
    case 'neverRead':
      return hasUsual
        ? t`“${name}” has not been read on this phone, so the app asks instead of taking your usual place.`
        : t`“${name}” has not been read on this phone.`;
    case 'stale':
      return days > 0
        ? plural(days, {
            one: `“${name}” has not been read for # day.`,
            other: `“${name}” has not been read for # days.`,
          })
        : t`“${name}” has not been read since the date changed.`;
  }
}

/** One line on Home, when a linked calendar cannot be relied on. */
export function CalendarNotes() {
  const unread = useUnreadCalendar();
  const { open } = useOpenCalendars();
  return (
    unread && (
      <Touchable style={LINE} onPress={open} testID="home-calendar-note">
        <Fill>
          <Remark icon="calendar" tone="answer">
            {wordsOf(unread)}
          </Remark>
        </Fill>
        <Icon name="next" tone="answer" size={18} />
      </Touchable>
    )
  );
}
