import type { ReactNode } from 'react';

import { BigTime, PlaceChip, RingCard, Scene, Spoken, StatusPill } from '../../components';
import { useHouses } from '../../hooks/useHouses';
import type { Ring } from '../../hooks/useRing';
import { formatTime } from '../../utils/planning/time';
import { PreviewCaption } from './PreviewCaption';

/** `menu` is offered only during a snooze: while it rings, there are just two things to do. */
export function RingView({ ring, menu }: { ring: Ring; menu?: ReactNode }) {
  const { minutes, hour12, place, snoozedUntil } = ring;
  const snoozedText = snoozedUntil === null ? null : `Snoozed until ${formatTime(snoozedUntil, hour12)}`;
  return (
    <Scene
      pinned
      top={snoozedText && menu}
      houses={useHouses()}
      actions={
        <RingCard
          snoozeMinutes={ring.snoozeMinutes}
          snoozedText={snoozedText}
          onStop={ring.stop}
          onSnooze={ring.snooze}
        />
      }
    >
      <Spoken
        label={[snoozedText ?? 'Ringing', formatTime(minutes, hour12), place?.name]
          .filter(Boolean)
          .join('. ')}
      >
        <StatusPill
          icon={snoozedText ? 'moon' : 'bell'}
          tone={snoozedText ? 'soft' : 'answer'}
          testID="home-status"
        >
          {snoozedText ? 'Snoozed' : 'Ringing'}
        </StatusPill>
        <BigTime minutes={minutes} hour12={hour12} testID="home-time" />
        {place && <PlaceChip {...place} testID="home-context" />}
      </Spoken>
      {snoozedText && <PreviewCaption />}
    </Scene>
  );
}
