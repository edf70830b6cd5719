import { t } from '@lingui/core/macro';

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
    if (!alarm) return t`No alarm is set.`;
    const isSnoozed = alarm.status === 'snoozed';
    const time = formatTime(isSnoozed ? alarm.atMinutes : alarm.shownMinutes, hour12);
    const [date, place] = [shortDate(alarm.date), alarm.label];
    return isSnoozed
      ? t`Your alarm is snoozed until ${time}.`
      : t`Your next alarm is ${date}, ${time}, ${place}.`;
  });
  const asks = useSnapshot(({ morning }) => morning?.status === 'needsAnswer');
  return (
    <>
      <Text>{words}</Text>
      {asks && <Text>{t`Home has a question for you.`}</Text>}
    </>
  );
}

/** What a restore has done, and what it has left for the user. */
export function Restored({ offer, showsAlarm }: { offer: Offer; showsAlarm?: boolean }) {
  const isAllowed = useSnapshot(({ permission }) => permission === 'granted');
  const holidays = useHolidayChoice();
  const region = useRegion(holidays?.region ?? null);
  const calendars = offer.contents.calendarSources
    .map(calendarName)
    .map((name) => t`“${name}”`)
    .join(', ');
  return (
    <Card $gap="s" role="alert" testID="backup-restored">
      <StatusLine icon="tick" tone="armed">
        {offer.bringsBack ? t`Your data is back` : t`Backup restored`}
      </StatusLine>
      {showsAlarm && <NextAlarm />}
      {!showsAlarm && !isAllowed && <Text>{t`No alarm is set until you allow alarms.`}</Text>}
      {calendars !== '' && (
        <Remark
          icon="calendar"
          tone="answer"
        >{t`Connect ${calendars} again, in Settings under Calendars.`}</Remark>
      )}
      {holidays && !region && (
        <Remark icon="warning" tone="answer">
          {regionUnknownWords()}
        </Remark>
      )}
    </Card>
  );
}
