import { t } from '@lingui/core/macro';

import { Banner } from '../../components';
import { useAlarmAccess } from '../../hooks/useAlarmAccess';

export function NotArmedBanner({ titleTestID }: { titleTestID?: string }) {
  const { permission, alarmError, allowAlarms, openSettings, retry } = useAlarmAccess();

  function remedy(): [detail: string, label: string, onPress: () => void] {
    if (alarmError === 'ERR_ALARM_UNAVAILABLE') {
      return [t`This build has no system alarm. Install the full app to be woken.`, t`Retry`, retry];
    }
    if (permission === 'denied') {
      return [t`Alarms are turned off for this app.`, t`Open settings`, () => openSettings('alarms')];
    }
    if (permission === 'undetermined')
      return [t`The app needs your permission to wake you.`, t`Allow alarms`, allowAlarms];
    return [t`The phone did not accept the alarm, so it will not ring.`, t`Retry`, retry];
  }

  const [detail, label, onPress] = remedy();
  return (
    <Banner
      title={t`Alarm not armed`}
      detail={detail}
      action={{ label, onPress }}
      titleTestID={titleTestID}
    />
  );
}
