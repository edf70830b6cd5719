import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button, Choice, Stack, Text } from '../../components';
import type { CalendarConnection, CalendarSource, Offer } from '../../hooks/useCalendars';
import { calendarName } from '../../utils/format/calendars';

function promptFor(lost: CalendarSource | undefined) {
  if (!lost) return t`Tap each calendar that says where you sleep.`;
  const name = calendarName(lost);
  return lost.title
    ? t`Which of these is “${name}”?`
    : t`Your backup has a calendar that was named after an email address. Which of these is it?`;
}

/** The calendars to choose from. One that was lost is asked for first, so that its rules keep their link. */
export function CalendarOffer({ offer, connection }: { offer: Offer; connection: CalendarConnection }) {
  const [passedOver, setPassedOver] = useState<string[]>([]);
  const lost = offer.lost.find(({ id }) => !passedOver.includes(id));
  return (
    <Stack $gap="s" testID="calendar-offer">
      <Text tone="soft" aria-live="polite">
        {connection.isBusy ? t`Reading the calendar…` : promptFor(lost)}
      </Text>
      {offer.calendars.map((calendar) => (
        <Choice
          key={calendar.id}
          label={calendarName(calendar)}
          hint={calendar.account || undefined}
          leadingIcon="calendar"
          icon="plus"
          onPress={() => connection.choose(calendar, lost?.id)}
          testID={`calendar-choose-${calendar.title}`}
        />
      ))}
      <Button
        label={lost ? t`None of these` : t`Done`}
        kind="plain"
        onPress={() => (lost ? setPassedOver([...passedOver, lost.id]) : connection.closeOffer())}
        testID="calendar-offer-done"
      />
    </Stack>
  );
}
