import { select, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import {
  BigTime,
  ContextName,
  FadeIn,
  type IconName,
  Row,
  Spoken,
  StatusLine,
  Text,
  Touchable,
} from '../../components';
import { type HomeMorning, useSnapshot } from '../../hooks/useSnapshot';
import { countdown, dayLabel, longWeekday, nearDate, whenOf } from '../../utils/format/dates';
import { offUntil } from '../../utils/format/outlook';
import { reasonWords } from '../../utils/format/reasons';
import { formatTime } from '../../utils/planning/time';
import type { Tone } from '../../utils/theme/theme';
import type { Navigation } from '../routes';

const CENTRED_LINE = { maxWidth: '100%', justifyContent: 'center', rowGap: 0, columnGap: 12 } as const;

interface Status {
  words: string;
  icon: IconName;
  tone: Tone;
}

function statusOf({ status, source }: HomeMorning): Status {
  if (status === 'armed')
    return {
      words: t({ message: 'Armed', comment: 'The alarm is set on the phone and will ring' }),
      icon: 'tick',
      tone: 'armed',
    };
  if (status === 'notArmed') return { words: t`Alarm not armed`, icon: 'warning', tone: 'failed' };
  if (status === 'needsAnswer') return { words: t`Needs your answer`, icon: 'question', tone: 'answer' };
  return { words: source === 'skip' ? t`Skipped` : t`No alarm`, icon: 'bellOff', tone: 'soft' };
}

function question(morning: HomeMorning, today: string) {
  const [when, weekday] = [whenOf(morning, today), longWeekday(morning.date)];
  return select(when, {
    thisMorning: 'Where does this morning start?',
    today: 'Where does today start?',
    tomorrow: 'Where does tomorrow start?',
    other: `Where does ${weekday} start?`,
  });
}

function noAlarm(morning: HomeMorning, today: string) {
  const [when, weekday] = [whenOf(morning, today), longWeekday(morning.date)];
  return select(when, {
    thisMorning: 'No alarm this morning',
    today: 'No alarm today',
    tomorrow: 'No alarm tomorrow',
    other: `No alarm ${weekday}`,
  });
}

/** The one part of Home that each new minute draws again. */
function StatusWithCountdown({ words, ...look }: Status) {
  const left = useSnapshot(({ morning, alarm, now }) =>
    morning?.status === 'armed' && alarm ? countdown(alarm.at - now.epochMs) : null,
  );
  return (
    <StatusLine {...look} testID="home-status">
      {left === null ? words : t`Armed, in ${{ countdown: left }}`}
    </StatusLine>
  );
}

const Footing = memo(function Footing({
  outlook,
  isInBanner,
  ...status
}: Status & { outlook: string | null; isInBanner: boolean }) {
  return (
    <FadeIn key={status.icon} style={{ maxWidth: '100%' }}>
      <Row $wrap style={CENTRED_LINE}>
        {!isInBanner && <StatusWithCountdown {...status} />}
        {outlook && (
          <Text preset="caption" tone="soft" centred testID="home-next">
            {outlook}
          </Text>
        )}
      </Row>
    </FadeIn>
  );
});

/** When will it ring, and is that certain? */
export function MorningSummary() {
  const navigation = useNavigation<Navigation>();
  const morning = useSnapshot((snapshot) => snapshot.morning);
  const today = useSnapshot(({ now }) => now.date);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const breakLine = useSnapshot(({ plans }) => morning && offUntil(morning.date, plans));
  // Where no rule covers the date, the question says as much.
  const reason = useSnapshot(({ plans: [plan], contexts }) =>
    plan && plan.reason.code !== 'noRule' ? reasonWords(plan, { contexts, hour12 }) : null,
  );
  const outlook = useSnapshot(({ alarm }) =>
    alarm && alarm.date !== morning?.date
      ? t`Next alarm: ${{ day: nearDate(alarm.date, today) }} ${{ time: formatTime(alarm.shownMinutes, hour12) }}`
      : null,
  );
  if (!morning) return null;
  const { date, kind, shownMinutes } = morning;
  const status = statusOf(morning);
  const day = dayLabel(morning, today);
  const time = kind === 'alarm' ? shownMinutes : null;
  const silence = kind === 'ask' ? question(morning, today) : (breakLine ?? noAlarm(morning, today));
  const headline = time === null ? silence : formatTime(time, hour12);
  const context = kind === 'ask' ? null : morning.context;
  const summary = [day, headline, context?.name].filter(Boolean).join(', ');

  return (
    <Spoken label={[status.words, summary, reason, outlook].filter(Boolean).join('. ')}>
      <Text tone="soft" centred testID="home-day">
        {day}
      </Text>
      {time === null ? (
        <FadeIn key={headline} rise={8}>
          <Text preset="title" centred>
            {headline}
          </Text>
        </FadeIn>
      ) : (
        <Touchable
          aria-label={t`Change ${{ time: headline }}`}
          onPress={() => navigation.navigate('Change', { date })}
        >
          <BigTime minutes={time} hour12={hour12} testID="home-time" />
        </Touchable>
      )}
      {reason && (
        <Row $wrap style={CENTRED_LINE}>
          {context && <ContextName large {...context} testID="home-context" />}
          <Text preset="reason" centred testID="home-reason">
            {reason}
          </Text>
        </Row>
      )}
      <Footing {...status} outlook={outlook} isInBanner={morning.status === 'notArmed'} />
    </Spoken>
  );
}
