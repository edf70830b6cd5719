import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import {
  BigTime,
  ContextName,
  ErrorText,
  RingCard,
  Scene,
  Spoken,
  StatusLine,
  Village,
} from '../../components';
import { useRing } from '../../hooks/useRing';
import { formatTime } from '../../utils/planning/time';
import { PreviewCaption } from '../home/PreviewCaption';

/** `top` and `menu` are offered only during a snooze: while it rings, there are just two things to do. */
export function RingScene({ top, menu }: { top?: ReactNode; menu?: ReactNode }) {
  const ring = useRing();
  if (!ring) return null;
  const { minutes, hour12, context, snoozedUntil } = ring;
  const snoozedText =
    snoozedUntil === null ? null : t`Snoozed until ${{ time: formatTime(snoozedUntil, hour12) }}`;
  return (
    <Scene
      top={snoozedText && top}
      village={<Village houses={[{ id: 'here', colour: context?.colour ?? 'amber', lit: true }]} />}
      pinned={
        <>
          <ErrorText message={ring.snoozeRefusal} />
          <RingCard
            snoozeMinutes={ring.snoozeMinutes}
            snoozedText={snoozedText}
            onStop={ring.stop}
            onSnooze={ring.snooze}
          />
          {snoozedText && menu}
        </>
      }
    >
      <Spoken
        label={[snoozedText ?? t`Ringing`, formatTime(minutes, hour12), context?.name]
          .filter(Boolean)
          .join('. ')}
      >
        <StatusLine
          icon={snoozedText ? 'moon' : 'bell'}
          tone={snoozedText ? 'soft' : 'answer'}
          testID="home-status"
        >
          {snoozedText ? t`Snoozed` : t`Ringing`}
        </StatusLine>
        <BigTime minutes={minutes} hour12={hour12} testID="home-time" />
        {context && <ContextName large {...context} testID="home-context" />}
      </Spoken>
      {snoozedText && <PreviewCaption />}
    </Scene>
  );
}
