import { BigTime, FadeIn, type IconName, PlaceChip, Spoken, StatusPill, Text } from '../../components';
import { type HomeMorning, useSnapshot } from '../../hooks/useSnapshot';
import { countdown, dayLabel, morningName, nearDate } from '../../utils/format/dates';
import { formatTime } from '../../utils/planning/time';
import type { Tone } from '../../utils/theme/theme';

function statusOf({ status, source }: HomeMorning): { words: string; icon: IconName; tone: Tone } {
  if (status === 'armed') return { words: 'Armed', icon: 'tick', tone: 'armed' };
  if (status === 'notArmed') return { words: 'Alarm not armed', icon: 'warning', tone: 'failed' };
  if (status === 'needsAnswer') return { words: 'Needs your answer', icon: 'question', tone: 'answer' };
  return { words: source === 'skip' ? 'Skipped' : 'No alarm', icon: 'bellOff', tone: 'soft' };
}

/** When will it ring, and is that certain? */
export function MorningSummary({ morning }: { morning: HomeMorning }) {
  const now = useSnapshot((snapshot) => snapshot.now);
  const alarm = useSnapshot((snapshot) => snapshot.alarm);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const { words, icon, tone } = statusOf(morning);
  const day = dayLabel(morning.date, now.date);
  const name = morningName(morning.date, now.date);
  const headline =
    morning.kind === 'alarm'
      ? formatTime(morning.wakeMinutes, hour12)
      : { ask: `Where does ${name} start?`, off: `No alarm ${name}` }[morning.kind];
  const nextAlarm =
    morning.status !== 'armed' && alarm
      ? `Next alarm: ${nearDate(alarm.date, now.date)} ${formatTime(alarm.minutes, hour12)}`
      : null;
  const absence = [morning.kind === 'ask' && 'No alarm until you answer', nextAlarm]
    .filter(Boolean)
    .join('\n');
  const summary = [day, headline, morning.place?.name].filter(Boolean).join(', ');

  return (
    <Spoken label={[words, summary, morning.reason, absence].filter(Boolean).join('. ')}>
      <Text tone="soft" centred testID="home-day">
        {day}
      </Text>
      {morning.kind === 'alarm' ? (
        <BigTime minutes={morning.wakeMinutes} hour12={hour12} testID="home-time" />
      ) : (
        <FadeIn key={headline} rise={8}>
          <Text preset="title" centred>
            {headline}
          </Text>
        </FadeIn>
      )}
      {morning.place && <PlaceChip {...morning.place} testID="home-context" />}
      <Text preset="reason" centred testID="home-reason">
        {morning.reason}
      </Text>
      {morning.status !== 'notArmed' && (
        <FadeIn key={words}>
          <StatusPill icon={icon} tone={tone} testID="home-status">
            {morning.status === 'armed' && alarm
              ? `${words}, in ${countdown(alarm.at - now.epochMs)}`
              : words}
          </StatusPill>
        </FadeIn>
      )}
      {absence !== '' && (
        <Text tone="soft" centred testID="home-next">
          {absence}
        </Text>
      )}
    </Spoken>
  );
}
