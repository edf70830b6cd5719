import { plural, t } from '@lingui/core/macro';

import { Choice } from '../../components';
import { troubleOf } from '../../hooks/useCalendars';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useOpenCalendars } from './useOpenCalendars';

export function CalendarsRow() {
  const { isUnlocked, open } = useOpenCalendars();
  const status = useSnapshot(({ calendarSources: sources }) => {
    if (sources.length === 0) return t`Let events decide a morning`;
    const [count, failing] = [sources.length, sources.filter(troubleOf).length];
    return failing > 0
      ? plural(failing, { one: '# calendar needs attention', other: '# calendars need attention' })
      : plural(count, { one: '# calendar connected', other: '# calendars connected' });
  });
  return (
    <Choice
      label={t`Calendars`}
      hint={isUnlocked ? status : t`With the subscription`}
      leadingIcon="calendar"
      icon={isUnlocked ? 'next' : 'lock'}
      onPress={open}
      testID="settings-calendars"
    />
  );
}
