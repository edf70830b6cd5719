import { useState } from 'react';

import { Button, Intro, Scene, Text } from '../../components';
import { useEngine } from '../../hooks/useApp';
import { useHasRing } from '../../hooks/useRing';
import { type Failure, phoneReport, useAppState } from '../../hooks/useSnapshot';
import { shortDate } from '../../utils/format/dates';
import { formatTime } from '../../utils/planning/time';
import { RestoreButton } from '../backup/RestoreButton';
import { RestorePage } from '../backup/RestorePage';
import { RingView } from '../ring/RingView';
import { DeleteAllData } from '../settings/DeleteAllData';

const PROBLEMS: Record<Failure['problem'], { title: string; text: string }> = {
  unreadable: {
    title: 'Your data cannot be opened',
    text: 'The file may be damaged. Nothing has been deleted.',
  },
  unwritable: {
    title: 'Your data cannot be prepared',
    text: 'The phone may be out of space. Free some, then retry. Nothing has been deleted.',
  },
  deleted: {
    title: 'Your data is deleted',
    text: 'Your places, rules, history and alarm are gone. To start afresh, free some space on the phone and retry.',
  },
  unexpected: {
    title: 'The app has a fault',
    text: 'This is a bug in the app, not a problem with your data, which is as it was.',
  },
  newerVersion: {
    title: 'This data needs a newer app',
    text: 'It was saved by a later version. Update the app to open it. Nothing has been deleted.',
  },
  openElsewhere: {
    title: 'Already open in another tab',
    text: 'The preview runs in one tab at a time. Use that tab, or close it and retry here.',
  },
};

export function FailureView({ problem, onRetry }: { problem: Failure['problem']; onRetry?: () => void }) {
  const { refresh } = useEngine();
  const { alarm, hour12 } = useAppState(phoneReport) ?? {};
  const [isRestoring, setIsRestoring] = useState(false);
  if (useHasRing()) return <RingView />;
  if (isRestoring) return <RestorePage onBack={() => setIsRestoring(false)} />;
  return (
    <Scene
      actions={
        <>
          <Button label="Retry" onPress={() => refresh().then(onRetry)} testID="failure-retry" />
          {problem === 'unreadable' && <RestoreButton kind="quiet" onOpenPage={() => setIsRestoring(true)} />}
          {problem === 'unreadable' && <DeleteAllData />}
        </>
      }
    >
      <Intro title={PROBLEMS[problem].title}>{PROBLEMS[problem].text}</Intro>
      <Text preset="strong" tone={alarm ? 'armed' : 'failed'} centred>
        {alarm
          ? `Your alarm stays set for ${shortDate(alarm.date)}, ${formatTime(alarm.shownMinutes, hour12)}.`
          : 'No alarm is known to be set.'}
      </Text>
    </Scene>
  );
}
