import { useNavigation } from '@react-navigation/native';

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
import { countdown, dayLabel, morningName, nearDate } from '../../utils/format/dates';
import { offUntil } from '../../utils/format/outlook';
import { reasonWords } from '../../utils/format/reasons';
import { formatTime } from '../../utils/planning/time';
import type { Tone } from '../../utils/theme/theme';
import type { Navigation } from '../routes';

const CENTRED_LINE = { maxWidth: '100%', justifyContent: 'center', rowGap: 0, columnGap: 12 } as const;

function statusOf({ status, source }: HomeMorning): { words: string; icon: IconName; tone: Tone } {
  if (status === 'armed') return { words: 'Armed', icon: 'tick', tone: 'armed' };
  if (status === 'notArmed') return { words: 'Alarm not armed', icon: 'warning', tone: 'failed' };
  if (status === 'needsAnswer') return { words: 'Needs your answer', icon: 'question', tone: 'answer' };
  return { words: source === 'skip' ? 'Skipped' : 'No alarm', icon: 'bellOff', tone: 'soft' };
}

/** When will it ring, and is that certain? */
export function MorningSummary({ morning }: { morning: HomeMorning }) {
  const navigation = useNavigation<Navigation>();
  const now = useSnapshot((snapshot) => snapshot.now);
  const alarm = useSnapshot((snapshot) => snapshot.alarm);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const breakLine = useSnapshot(({ plans }) => offUntil(morning.date, plans));
  // Where no rule covers the date, the question says as much.
  const reason = useSnapshot(({ plans: [plan], contexts }) =>
    plan && plan.reason.code !== 'noRule' ? reasonWords(plan, { contexts, hour12 }) : null,
  );
  const { date, kind, status, shownMinutes } = morning;
  const { words, icon, tone } = statusOf(morning);
  const day = dayLabel(morning, now.date);
  const name = morningName(morning, now.date);
  const time = kind === 'alarm' ? shownMinutes : null;
  const silence = kind === 'ask' ? `Where does ${name} start?` : (breakLine ?? `No alarm ${name}`);
  const headline = time === null ? silence : formatTime(time, hour12);
  const context = kind === 'ask' ? null : morning.context;

  const outlook =
    alarm && alarm.date !== date
      ? `Next alarm: ${nearDate(alarm.date, now.date)} ${formatTime(alarm.shownMinutes, hour12)}`
      : null;
  const summary = [day, headline, context?.name].filter(Boolean).join(', ');

  return (
    <Spoken label={[words, summary, reason, outlook].filter(Boolean).join('. ')}>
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
        <Touchable aria-label={`Change ${headline}`} onPress={() => navigation.navigate('Change', { date })}>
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
      <FadeIn key={words} style={{ maxWidth: '100%' }}>
        <Row $wrap style={CENTRED_LINE}>
          {status !== 'notArmed' && (
            <StatusLine icon={icon} tone={tone} testID="home-status">
              {status === 'armed' && alarm ? `${words}, in ${countdown(alarm.at - now.epochMs)}` : words}
            </StatusLine>
          )}
          {outlook && (
            <Text preset="caption" tone="soft" centred testID="home-next">
              {outlook}
            </Text>
          )}
        </Row>
      </FadeIn>
    </Spoken>
  );
}
