import { Platform } from 'react-native';

import type { TestRingEnding, TestRingRefusal } from '../../hooks/useTestRing';
import type { FindingProps } from './Finding';

export const REFUSALS: Record<TestRingRefusal, string> = {
  snoozed: 'An alarm is snoozed. Stop it first, so that the test cannot be taken for it.',
  ERR_ALARM_BUSY: 'Your alarm rings within five minutes. Test after it, so that the two cannot be confused.',
  ERR_ALARM_PERMISSION: 'Alarms are turned off for this app, so no test can ring.',
  ERR_ALARM_REFUSED: 'The phone refused the test ring. Try again, and restart the phone if it still refuses.',
  ERR_ALARM_UNREADABLE: 'The phone’s list of alarms could not be read. Try again.',
  ERR_ALARM_UNAVAILABLE: 'This build has no system alarm. Install the full app to be woken.',
};

const RANG: FindingProps = { verdict: 'fine', title: 'The alarm went off' };

/** Only what the app saw: it cannot know what was heard. */
export const ENDINGS: Record<TestRingEnding, { title: string; findings: FindingProps[] }> = {
  stopped: {
    title: 'It rang',
    findings: [RANG, { verdict: 'fine', title: 'Stop reached the app' }],
  },
  unanswered: {
    title: 'It rang, with no Stop',
    findings: [
      RANG,
      {
        verdict: 'caution',
        title: 'No Stop reached the app',
        detail: 'It ran out, or was ended another way. Try again, and tap Stop on the screen.',
      },
    ],
  },
  unknown: {
    title: 'The phone gave no word',
    findings: [
      {
        verdict: 'unseen',
        title: 'It may have rung',
        detail: 'The phone does not tell an app that is closed.',
      },
      {
        verdict: 'caution',
        title: 'No Stop reached the app',
        detail:
          'Try again, and use Stop on the screen. After a morning like this, open the app so that it arms the next.',
      },
    ],
  },
  lost: {
    title: 'It did not ring',
    findings: [
      {
        verdict: 'failed',
        title: 'The test never went off',
        detail: Platform.select({
          web: 'The tab was closed or asleep, the clock changed, or a real alarm came first.',
          default: 'The phone restarted or dropped it, the clock changed, or a real alarm came first.',
        }),
      },
    ],
  },
};
