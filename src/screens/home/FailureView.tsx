import { Button, Intro, Scene, Text } from '../../components';
import { useEngine } from '../../hooks/useEngine';
import { useRing } from '../../hooks/useRing';
import type { Failure } from '../../hooks/useSnapshot';
import { shortDate } from '../../utils/format/dates';
import { formatTime } from '../../utils/planning/time';
import { DeleteAllData } from '../DeleteAllData';
import { RingView } from './RingView';

const PROBLEMS = {
  unreadable: {
    title: 'Your data cannot be opened',
    text: 'The phone may be out of space, or the file may be damaged. Nothing has been deleted.',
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

export function FailureView({ failure: { problem, alarm, hour12 } }: { failure: Failure }) {
  const { refresh } = useEngine();
  const ring = useRing();
  if (ring) return <RingView ring={ring} />;
  return (
    <Scene
      actions={
        <>
          <Button label="Retry" onPress={refresh} testID="failure-retry" />
          {problem === 'unreadable' && <DeleteAllData />}
        </>
      }
    >
      <Intro title={PROBLEMS[problem].title}>{PROBLEMS[problem].text}</Intro>
      <Text preset="strong" tone={alarm ? 'armed' : 'failed'} centred>
        {alarm
          ? `Your alarm stays set for ${shortDate(alarm.date)}, ${formatTime(alarm.minutes, hour12)}.`
          : 'No alarm is set.'}
      </Text>
    </Scene>
  );
}
