import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';

import { type AlarmErrorCode, TEST_RING_DELAY_SECONDS, type TestRing } from '../../plugins/system-alarm';
import { ringStyleOf } from '../utils/engine/ringStyle';
import type { Context } from '../utils/planning/types';
import { haptics } from './haptics';
import { useEngine } from './useApp';
import { useHasRing } from './useRing';
import { phoneReport, useAppState, useSnapshot } from './useSnapshot';

export type PlaceStyle = Pick<Context, 'sound' | 'vibratesFirst'>;
export type TestRingEnding = Exclude<TestRing['status'], 'waiting' | 'ringing'>;
export type TestRingRefusal = AlarmErrorCode | 'snoozed';

const isBusy = (cause?: TestRingRefusal) => cause === 'snoozed' || cause === 'ERR_ALARM_BUSY';

/** The latest test ring. It is known even when the database has failed. */
export const useTestRing = () => useAppState((state) => phoneReport(state)?.testRing ?? null);

export function useEndTestRing() {
  const engine = useEngine();
  return () => {
    haptics.stop();
    return engine.endTestRing();
  };
}

/** Without a `style` it sounds as the next alarm will. `start` tells whether the phone took it. */
export function useStartTestRing(style?: PlaceStyle) {
  const engine = useEngine();
  const hasRing = useHasRing();
  const permission = useSnapshot((snapshot) => snapshot.permission);
  const nextPlace = useSnapshot(({ contexts, alarm }) => contexts.find(({ name }) => name === alarm?.label));
  const alarmAt = useSnapshot(({ alarm }) => alarm?.at);
  const [refused, setRefused] = useState<{ cause: TestRingRefusal; alarmAt?: number } | null>(null);
  // A refusal is shown until its cause is gone, where the app can tell.
  const isPast =
    refused?.cause === 'ERR_ALARM_PERMISSION'
      ? permission === 'granted'
      : refused?.alarmAt !== alarmAt && isBusy(refused?.cause);
  return {
    refusal: refused && !isPast ? refused.cause : null,
    async start() {
      setRefused(null);
      if (permission === 'undetermined') await engine.requestAlarmPermission();
      // The lock screen shows the label beside the time.
      const code = await engine.startTestRing({
        label: t({ message: 'Test ring', comment: 'A noun: a trial of the alarm' }),
        ...ringStyleOf(style ?? nextPlace),
      });
      setRefused(code && { cause: code === 'ERR_ALARM_BUSY' && hasRing ? 'snoozed' : code, alarmAt });
      return code === null;
    },
  };
}

/** The whole seconds until a waiting test ring is due. */
export function useSecondsUntil(dueAt: number) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.min(TEST_RING_DELAY_SECONDS, Math.ceil((dueAt - now) / 1000)));
}
