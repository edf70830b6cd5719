import { useState } from 'react';

import { Button, Choice, Stack, Text } from '../../components';
import type { CalendarConnection, CalendarSource, Offer } from '../../hooks/useCalendars';

function promptFor(lost: CalendarSource | undefined) {
  if (!lost) return 'Tap each calendar that says where you sleep.';
  return lost.title
    ? `Which of these is “${lost.title}”?`
    : 'Your backup has a calendar that was named after an email address. Which of these is it?';
}

/** The calendars to choose from. One that was lost is asked for first, so that its rules keep their link. */
export function CalendarOffer({ offer, connection }: { offer: Offer; connection: CalendarConnection }) {
  const [passedOver, setPassedOver] = useState<string[]>([]);
  const lost = offer.lost.find(({ id }) => !passedOver.includes(id));
  return (
    <Stack $gap="s" testID="calendar-offer">
      <Text tone="soft" aria-live="polite">
        {connection.isBusy ? 'Reading the calendar…' : promptFor(lost)}
      </Text>
      {offer.calendars.map((calendar) => (
        <Choice
          key={calendar.id}
          label={calendar.title}
          hint={calendar.account || undefined}
          leadingIcon="calendar"
          icon="plus"
          onPress={() => connection.choose(calendar, lost?.id)}
          testID={`calendar-choose-${calendar.title}`}
        />
      ))}
      <Button
        label={lost ? 'None of these' : 'Done'}
        kind="plain"
        onPress={() => (lost ? setPassedOver([...passedOver, lost.id]) : connection.closeOffer())}
        testID="calendar-offer-done"
      />
    </Stack>
  );
}
