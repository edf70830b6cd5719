import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import type { TestRingEnding, TestRingRefusal } from '../../hooks/useTestRing';
import type { FindingProps } from './Finding';

export const REFUSALS: Record<TestRingRefusal, MessageDescriptor> = {
  snoozed: msg`An alarm is snoozed. Stop it first, so that the test cannot be taken for it.`,
  ERR_ALARM_BUSY: msg`Your alarm rings within five minutes. Test after it, so that the two cannot be confused.`,
  ERR_ALARM_PERMISSION: msg`Alarms are turned off for this app, so no test can ring.`,
  ERR_ALARM_REFUSED: msg`The phone refused the test ring. Try again, and restart the phone if it still refuses.`,
  ERR_ALARM_UNREADABLE: msg`The phone’s list of alarms could not be read. Try again.`,
  ERR_ALARM_UNAVAILABLE: msg`This build has no system alarm. Install the full app to be woken.`,
};

const rang = (): FindingProps => ({ verdict: 'fine', title: t`The alarm went off` });

/** Only what the app saw: it cannot know what was heard. */
export const endings = (): Record<TestRingEnding, { title: string; findings: FindingProps[] }> => ({
  stopped: {
    title: t`It rang`,
    findings: [rang(), { verdict: 'fine', title: t`Stop reached the app` }],
  },
  unanswered: {
    title: t`It rang, with no Stop`,
    findings: [
      rang(),
      {
        verdict: 'caution',
        title: t`No Stop reached the app`,
        detail: t`It ran out, or was ended another way. Try again, and tap Stop on the screen.`,
      },
    ],
  },
  unknown: {
    title: t`The phone gave no word`,
    findings: [
      {
        verdict: 'unseen',
        title: t`It may have rung`,
        detail: t`The phone does not tell an app that is closed.`,
      },
      {
        verdict: 'caution',
        title: t`No Stop reached the app`,
        detail: t`Try again, and use Stop on the screen. After a morning like this, open the app so that it arms the next.`,
      },
    ],
  },
  lost: {
    title: t`It did not ring`,
    findings: [
      {
        verdict: 'failed',
        title: t`The test never went off`,
        detail: Platform.select({
          web: t`The tab was closed or asleep, the clock changed, or a real alarm came first.`,
          default: t`The phone restarted or dropped it, the clock changed, or a real alarm came first.`,
        }),
      },
    ],
  },
});
