import { t } from '@lingui/core/macro';

import { BigTime, ContextName, Intro, Stack, StatusLine, Text } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { capitalise, dayLabel, longDate } from '../../utils/format/dates';
import type { Context } from '../../utils/planning/types';
import { NotArmedBanner } from '../home/NotArmedBanner';

/** The alarm that the phone holds now, or why it holds none. `place` is where it rings. */
export function ArmedSummary({ place }: { place: Context | undefined }) {
  const { alarm, morning, hour12 } = useSnapshot(({ alarm, morning, hour12 }) => ({
    alarm,
    morning,
    hour12,
  }));
  const today = useSnapshot(({ now }) => now.date);
  const isRefused = useSnapshot(
    ({ permission, alarmError }) => permission !== 'granted' || alarmError !== null,
  );
  const asks = morning?.status === 'needsAnswer';
  const date = morning ? longDate(morning.date) : '';
  const hasNoAlarm = capitalise(t`${date} has no alarm.`);

  if (isRefused || morning?.status === 'notArmed') {
    return (
      <>
        <Intro title={t`One thing is missing`}>{t`Nothing will ring until this is put right.`}</Intro>
        <NotArmedBanner titleTestID="setup-status" />
      </>
    );
  }
  if (!alarm) {
    return (
      <Stack testID="setup-status">
        <Intro title={t`Nothing is armed yet`}>
          {asks
            ? t`Next, say where you wake up on ${date}. That arms its alarm.`
            : `${hasNoAlarm} ${t`A notification tells you the evening before a morning that needs you.`}`}
        </Intro>
      </Stack>
    );
  }
  return (
    <Stack $gap="xs" style={{ alignItems: 'center' }}>
      <Text preset="title" role="heading" centred>{t`Your first alarm`}</Text>
      <Text tone="soft" centred testID="setup-day">
        {dayLabel({ date: alarm.date, wakeMinutes: alarm.shownMinutes }, today)}
      </Text>
      <BigTime minutes={alarm.shownMinutes} hour12={hour12} testID="setup-time" />
      {place && <ContextName large name={place.name} colour={place.colour} testID="setup-context" />}
      <StatusLine icon="tick" tone="armed" testID="setup-status">{t`Armed`}</StatusLine>
      {morning && morning.date !== alarm.date && (
        <Text preset="caption" tone={asks ? 'answer' : 'soft'} centred>
          {asks ? capitalise(t`${date} still needs your answer.`) : hasNoAlarm}
        </Text>
      )}
    </Stack>
  );
}
