import { Button, ErrorText, Form, Note, Page, Remark, Text } from '../../components';
import { useCalendarSync } from '../../hooks/useCalendars';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useIsLockedBySilence } from '../../hooks/useSubscription';
import type { ScreenProps } from '../routes';
import { CalendarGroup } from './CalendarGroup';
import { useOpenCalendars } from './useOpenCalendars';

export function CalendarsScreen({ navigation }: ScreenProps<'Calendars'>) {
  const { isSyncing, refusal, syncNow, hasGoogle } = useCalendarSync();
  const { isUnlocked, openPaywall } = useOpenCalendars();
  const isStoreSilent = useIsLockedBySilence();
  const hasSources = useSnapshot(({ calendarSources }) => calendarSources.length > 0);
  const canSync = useSnapshot(({ calendarSources }) => calendarSources.some(({ connection }) => connection));
  return (
    <Page
      title="Calendars"
      onBack={navigation.goBack}
      footer={
        canSync && (
          <>
            <ErrorText message={refusal ?? undefined} />
            <Button
              label={isSyncing ? 'Syncing…' : 'Sync now'}
              icon={isUnlocked ? 'repeat' : 'lock'}
              kind="quiet"
              aria-busy={isSyncing}
              onPress={isUnlocked ? syncNow : openPaywall}
              testID="calendar-sync"
            />
          </>
        )
      }
    >
      <Form>
        {!isUnlocked && (
          <Note action={{ label: 'See the subscription', onPress: openPaywall }}>
            {isStoreSilent
              ? 'Calendars are not read until the store can be reached. What was read before still counts.'
              : 'Calendars are read only with the subscription. What was read before still counts.'}
          </Note>
        )}
        {!hasSources && (
          <Text tone="soft">
            If your nights are in a calendar, its events can say where a morning starts. When an event and a
            rule disagree, the app asks.
          </Text>
        )}
        <CalendarGroup kind="device" isAvailable />
        <CalendarGroup kind="google" isAvailable={hasGoogle} />
        <Remark icon="lock" tone="soft">
          Calendars are only read, never changed. The app keeps times of events, and no title or location.
        </Remark>
      </Form>
    </Page>
  );
}
