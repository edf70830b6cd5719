import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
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

const PROBLEMS: Record<Failure['problem'], { title: MessageDescriptor; text: MessageDescriptor }> = {
  unreadable: {
    title: msg`Your data cannot be opened`,
    text: msg`The file may be damaged. Nothing has been deleted.`,
  },
  unwritable: {
    title: msg`Your data cannot be prepared`,
    text: msg`The phone may be out of space. Free some, then retry. Nothing has been deleted.`,
  },
  deleted: {
    title: msg`Your data is deleted`,
    text: msg`Your places, rules, history and alarm are gone. To start afresh, free some space on the phone and retry.`,
  },
  unexpected: {
    title: msg`The app has a fault`,
    text: msg`This is a bug in the app, not a problem with your data, which is as it was.`,
  },
  newerVersion: {
    title: msg`This data needs a newer app`,
    text: msg`It was saved by a later version. Update the app to open it. Nothing has been deleted.`,
  },
  openElsewhere: {
    title: msg`Already open in another tab`,
    text: msg`The preview runs in one tab at a time. Use that tab, or close it and retry here.`,
  },
};

const staysSet = (date: string, time: string) => t`Your alarm stays set for ${date}, ${time}.`;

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
          <Button label={t`Retry`} onPress={() => refresh().then(onRetry)} testID="failure-retry" />
          {problem === 'unreadable' && <RestoreButton kind="quiet" onOpenPage={() => setIsRestoring(true)} />}
          {problem === 'unreadable' && <DeleteAllData />}
        </>
      }
    >
      <Intro title={t(PROBLEMS[problem].title)}>{t(PROBLEMS[problem].text)}</Intro>
      <Text preset="strong" tone={alarm ? 'armed' : 'failed'} centred>
        {alarm
          ? staysSet(shortDate(alarm.date), formatTime(alarm.shownMinutes, hour12))
          : t`No alarm is known to be set.`}
      </Text>
    </Scene>
  );
}
