import { plural, t } from '@lingui/core/macro';

import { Chip, ErrorText, Fill, Row, Stack, Text, Toggle } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { MAX_MINUTES_NEEDED } from '../../utils/planning/earlyEvents';
import { useOpenCalendars } from '../calendars/useOpenCalendars';

const STEP_MINUTES = 15;

/** Whether a calendar is watched for early events, and the time needed, which all calendars share. */
export function WatchFields({ sourceId }: { sourceId: string }) {
  const { submit, errors } = useSubmit();
  const { isUnlocked, openPaywall } = useOpenCalendars();
  const isWatched = useSnapshot(({ settings }) => settings.watchedCalendars.includes(sourceId));
  const needed = useSnapshot(({ settings }) => settings.minutesNeeded);

  function step(by: number) {
    const minutesNeeded = Math.min(MAX_MINUTES_NEEDED, Math.max(0, needed + by));
    void submit({ type: 'changeSettings', change: { minutesNeeded } });
  }

  return (
    <Stack $gap="xs">
      <Toggle
        label={t`Warn me of early events`}
        on={isWatched}
        onChange={(on) =>
          on && !isUnlocked ? openPaywall() : submit({ type: 'watchCalendar', id: sourceId, isWatched: on })
        }
        testID="calendar-watch"
      />
      {isWatched && (
        <Row $gap="xs">
          <Fill>
            <Text preset="caption" aria-live="polite" testID="early-needed">
              {plural(needed, {
                one: 'I need # minute from the alarm to an event',
                other: 'I need # minutes from the alarm to an event',
              })}
            </Text>
          </Fill>
          <Chip
            label={`−${STEP_MINUTES}`}
            aria-label={t`${STEP_MINUTES} minutes less`}
            onPress={() => step(-STEP_MINUTES)}
            testID="early-less"
          />
          <Chip
            label={`+${STEP_MINUTES}`}
            aria-label={t`${STEP_MINUTES} minutes more`}
            onPress={() => step(STEP_MINUTES)}
            testID="early-more"
          />
        </Row>
      )}
      <ErrorText message={errors.form} />
    </Stack>
  );
}
