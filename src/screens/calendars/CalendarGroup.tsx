import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import { Choice, Field, Remark } from '../../components';
import { type CalendarKind, useCalendarConnection } from '../../hooks/useCalendars';
import { useSnapshot } from '../../hooks/useSnapshot';
import { CalendarCard } from './CalendarCard';
import { CalendarOffer } from './CalendarOffer';
import { useOpenCalendars } from './useOpenCalendars';

const words = () => ({
  device: Platform.select({
    web: {
      heading: t`On this device`,
      first: {
        label: t`Choose a calendar file`,
        hint: t`In a browser, an .ics file stands in for the phone’s calendar`,
      },
      next: { label: t`Choose a newer file`, hint: t`It takes the place of this one` },
    },
    default: {
      heading: t`On this phone`,
      first: { label: t`Connect`, hint: t`Any calendar that your calendar app shows` },
      next: { label: t`Add another calendar` },
    },
  }),
  google: {
    heading: t`Google Calendar`,
    first: { label: t`Sign in with Google`, hint: t`For calendars that are not on this phone` },
    next: { label: t`Add another calendar` },
  },
});

/** The chosen calendars of one kind, and the way to choose more. */
export function CalendarGroup({ kind, isAvailable }: { kind: CalendarKind; isAvailable: boolean }) {
  const sources = useSnapshot(({ calendarSources }) =>
    calendarSources.filter((source) => source.kind === kind),
  );
  const connection = useCalendarConnection(kind);
  const { isUnlocked, openPaywall } = useOpenCalendars();
  const { heading, first, next } = words()[kind];
  const { offer, error, isBusy } = connection;
  const connect = isUnlocked ? connection.connect : openPaywall;
  return (
    <Field label={heading} error={error}>
      {sources.map((source) => (
        <CalendarCard key={source.id} source={source} connection={{ ...connection, connect }} />
      ))}
      {!isAvailable ? (
        <Remark
          icon="info"
          tone="soft"
        >{t`Google is not set up in this build. A Google calendar that is on your phone can be read from there.`}</Remark>
      ) : offer ? (
        <CalendarOffer offer={offer} connection={connection} />
      ) : (
        <Choice
          {...(sources.some((source) => source.connection) ? next : first)}
          {...(isBusy && { hint: t`One moment…` })}
          leadingIcon="plus"
          icon={isUnlocked ? undefined : 'lock'}
          aria-busy={isBusy}
          onPress={connect}
          testID={`calendar-connect-${kind}`}
        />
      )}
    </Field>
  );
}
