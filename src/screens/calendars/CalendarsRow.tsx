import { Choice } from '../../components';
import { troubleOf } from '../../hooks/useCalendars';
import { useSnapshot } from '../../hooks/useSnapshot';
import { counted } from '../../utils/format/dates';
import { useOpenCalendars } from './useOpenCalendars';

export function CalendarsRow() {
  const { isUnlocked, open } = useOpenCalendars();
  const status = useSnapshot(({ calendarSources: sources }) => {
    if (sources.length === 0) return 'Let events decide a morning';
    const failing = sources.filter(troubleOf).length;
    return failing > 0
      ? `${counted(failing, 'calendar')} ${failing === 1 ? 'needs' : 'need'} attention`
      : `${counted(sources.length, 'calendar')} connected`;
  });
  return (
    <Choice
      label="Calendars"
      hint={isUnlocked ? status : 'With the subscription'}
      leadingIcon="calendar"
      icon={isUnlocked ? 'next' : 'lock'}
      onPress={open}
      testID="settings-calendars"
    />
  );
}
