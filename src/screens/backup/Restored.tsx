import { Card, Remark, StatusLine, Text } from '../../components';
import type { Offer } from '../../hooks/useBackupRestore';
import { useSnapshot } from '../../hooks/useSnapshot';
import { shortDate } from '../../utils/format/dates';
import { formatTime } from '../../utils/planning/time';

/** The alarm module's word, as everywhere. */
function NextAlarm() {
  const { alarm, hour12, status } = useSnapshot(({ alarm, hour12, morning }) => ({
    alarm,
    hour12,
    status: morning?.status,
  }));
  const next =
    alarm &&
    `Your next alarm is ${shortDate(alarm.date)}, ${formatTime(alarm.shownMinutes, hour12)}, ${alarm.label}.`;
  const asks = status === 'needsAnswer' && 'Home has a question for you.';
  return <Text>{[next ?? 'No alarm is set.', asks].filter(Boolean).join(' ')}</Text>;
}

/** What a restore has done, and what it has left for the user. */
export function Restored({ offer, showsAlarm }: { offer: Offer; showsAlarm?: boolean }) {
  const calendars = offer.contents.calendarSources.map(({ title }) => `“${title}”`).join(', ');
  return (
    <Card $gap="s" role="alert" testID="backup-restored">
      <StatusLine icon="tick" tone="armed">
        Backup restored
      </StatusLine>
      {showsAlarm && <NextAlarm />}
      {calendars !== '' && (
        <Remark
          icon="calendar"
          tone="answer"
        >{`Connect ${calendars} again, in Settings under Calendars.`}</Remark>
      )}
    </Card>
  );
}
