import { t } from '@lingui/core/macro';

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
      title={t`Calendars`}
      onBack={navigation.goBack}
      footer={
        canSync && (
          <>
            <ErrorText message={refusal ?? undefined} />
            <Button
              label={isSyncing ? t`Syncing…` : t`Sync now`}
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
          <Note action={{ label: t`See the subscription`, onPress: openPaywall }}>
            {`${isStoreSilent ? t`Calendars are not read until the store can be reached.` : t`Calendars are read only with the subscription.`} ${t`What was read before still counts.`}`}
          </Note>
        )}
        {!hasSources && (
          <Text tone="soft">{t`If your nights are in a calendar, its events can say where a morning starts. When an event and a rule disagree, the app asks.`}</Text>
        )}
        <CalendarGroup kind="device" isAvailable />
        <CalendarGroup kind="google" isAvailable={hasGoogle} />
        <Remark
          icon="lock"
          tone="soft"
        >{t`Calendars are only read, never changed. The app keeps times of events, and no title or location.`}</Remark>
      </Form>
    </Page>
  );
}
