import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { Dialog } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { capitalise, fullDate } from '../../utils/format/dates';
import { EarlyEventCard } from '../early/EarlyEventCard';
import { MorningChips } from './MorningChips';

/** The coming mornings with an early event. Either answer ends the event's warning, and so closes its dialog. */
export function EarlyEvents() {
  const events = useSnapshot((snapshot) => snapshot.earlyEvents);
  const [openDate, setOpenDate] = useState<string | null>(null);
  const event = events.find(({ date }) => date === openDate);
  if (openDate && !event) setOpenDate(null);
  const count = events.length;
  return (
    <>
      <MorningChips
        remark={plural(count, {
          one: 'An event comes too early for your alarm on # morning.',
          other: 'An event comes too early for your alarm on # mornings.',
        })}
        label={t`Mornings with an early event`}
        dates={events.map(({ date }) => date)}
        onPress={setOpenDate}
        testID="month-early"
        chipID="early"
      />
      {event && (
        <Dialog title={capitalise(fullDate(event.date))} onClose={() => setOpenDate(null)} actions={null}>
          <EarlyEventCard event={event} />
        </Dialog>
      )}
    </>
  );
}
