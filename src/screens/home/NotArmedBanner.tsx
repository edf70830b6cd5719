import { Banner } from '../../components';
import { useAlarmAccess } from '../../hooks/useAlarmAccess';

export function NotArmedBanner({ titleTestID }: { titleTestID?: string }) {
  const { permission, alarmError, allowAlarms, openSettings, retry } = useAlarmAccess();

  function remedy(): [detail: string, label: string, onPress: () => void] {
    if (alarmError === 'ERR_ALARM_UNAVAILABLE') {
      return ['This build has no system alarm. Install the full app to be woken.', 'Retry', retry];
    }
    if (permission === 'denied') {
      return ['Alarms are turned off for this app.', 'Open settings', () => openSettings('alarms')];
    }
    if (permission === 'undetermined')
      return ['The app needs your permission to wake you.', 'Allow alarms', allowAlarms];
    return ['The phone did not accept the alarm, so it will not ring.', 'Retry', retry];
  }

  const [detail, label, onPress] = remedy();
  return (
    <Banner title="Alarm not armed" detail={detail} action={{ label, onPress }} titleTestID={titleTestID} />
  );
}
