import { Card, Remark, StatusLine, Text } from '../../components';
import type { Offer } from '../../hooks/useBackupRestore';
import { useHolidayChoice, useRegion } from '../../hooks/usePublicHolidays';
import { useSnapshot } from '../../hooks/useSnapshot';
import { calendarName } from '../../utils/format/calendars';
import { shortDate } from '../../utils/format/dates';
import { regionUnknownWords } from '../../utils/format/holidays';
import { formatTime } from '../../utils/planning/time';

/** The alarm module's word, as everywhere. */
function NextAlarm() {
  const words = useSnapshot(({ alarm, hour12 }) => {
    if (!alarm) return 'No alarm is set.';
    return alarm.status === 'snoozed'
      ? `Your alarm is snoozed until ${formatTime(alarm.atMinutes, hour12)}.`
      : `Your next alarm is ${shortDate(alarm.date)}, ${formatTime(alarm.shownMinutes, hour12)}, ${alarm.label}.`;
  });
  const asks = useSnapshot(({ morning }) => morning?.status === 'needsAnswer');
  return (
    <>
      <Text>{words}</Text>
      {asks && <Text>Home has a question for you.</Text>}
    </>
  );
}

/** What a restore has done, and what it has left for the user. */
export function Restored({ offer, showsAlarm }: { offer: Offer; showsAlarm?: boolean }) {
  const isAllowed = useSnapshot(({ permission }) => permission === 'granted');
  const holidays = useHolidayChoice();
  const region = useRegion(holidays?.region ?? null);
  const calendars = offer.contents.calendarSources.map((source) => `“${calendarName(source)}”`).join(', ');
  return (
    <Card $gap="s" role="alert" testID="backup-restored">
      <StatusLine icon="tick" tone="armed">
        {offer.bringsBack ? 'Your data is back' : 'Backup restored'}
      </StatusLine>
      {showsAlarm && <NextAlarm />}
      {!showsAlarm && !isAllowed && <Text>No alarm is set until you allow alarms.</Text>}
      {calendars !== '' && (
        <Remark
          icon="calendar"
          tone="answer"
        >{`Connect ${calendars} again, in Settings under Calendars.`}</Remark>
      )}
      {holidays && !region && (
        <Remark icon="warning" tone="answer">
          {regionUnknownWords()}
        </Remark>
      )}
    </Card>
  );
}
