import { Fill, Icon, Remark, Touchable } from '../../components';
import { useCalendarConcern } from '../../hooks/useCalendars';
import { space } from '../../utils/theme/theme';
import { useOpenCalendars } from './useOpenCalendars';

const LINE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.s,
  paddingHorizontal: space.s,
} as const;

function wordsOf(concern: NonNullable<ReturnType<typeof useCalendarConcern>>) {
  if (concern.kind === 'stale') {
    return `“${concern.title}” has not been read ${concern.days > 0 ? `for ${concern.days} days` : 'since the date changed'}.`;
  }
  if (concern.kind === 'locked') return 'Calendars are not read without the subscription.';
  const cause = `“${concern.title}” has not been read on this phone`;
  return concern.hasUsual ? `${cause}, so the app asks instead of taking your usual place.` : `${cause}.`;
}

/** One line on Home, when a linked calendar cannot be relied on. */
export function CalendarNotes() {
  const concern = useCalendarConcern();
  const { open } = useOpenCalendars();
  return (
    concern && (
      <Touchable style={LINE} onPress={open} testID="home-calendar-note">
        <Fill>
          <Remark icon="calendar" tone="answer">
            {wordsOf(concern)}
          </Remark>
        </Fill>
        <Icon name="next" tone="answer" size={18} />
      </Touchable>
    )
  );
}
