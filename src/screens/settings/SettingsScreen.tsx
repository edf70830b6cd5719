import { t } from '@lingui/core/macro';

import { Card, Choice, Field, Form, Note, Page, Stack, Text, Toggle } from '../../components';
import { useAlarmAccess } from '../../hooks/useAlarmAccess';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import { useHasWatches } from '../../hooks/useWatch';
import { BackupRow } from '../backup/BackupRow';
import { CalendarsRow } from '../calendars/CalendarsRow';
import { HelpRow } from '../help/HelpRow';
import type { ScreenProps } from '../routes';
import { SubscriptionRow } from '../subscription/SubscriptionRow';
import { WatchRow } from '../watch/WatchRow';
import { DeleteAllData } from './DeleteAllData';
import { EveningSettings } from './EveningSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const notificationsOn = useSnapshot(({ settings }) => settings.notificationsOn);
  const { hindrances, openSettings } = useAlarmAccess();
  const { submit, errors } = useSubmit();
  const hasWatches = useHasWatches();
  return (
    <Page title={t`Settings`} onBack={navigation.goBack}>
      <Form>
        <HelpRow />
        <Stack $gap="s">
          <CalendarsRow />
          {hasWatches && <WatchRow />}
          <BackupRow />
          <SubscriptionRow />
        </Stack>
        <EveningSettings />
        <Field label={t`Notifications`} error={errors.form}>
          <Card $gap="xs">
            <Toggle
              label={t({ message: 'Tomorrow is ready', comment: 'The name of a notification' })}
              on={notificationsOn}
              onChange={(on) => submit({ type: 'changeSettings', change: { notificationsOn: on } })}
              testID="settings-notifications"
            />
            <Text
              preset="caption"
              tone="soft"
            >{t`A silent note when an alarm is set or changed. Questions, warnings and the alarm stay on either way.`}</Text>
          </Card>
          {hindrances.includes('notificationsDenied') && (
            <Note
              action={{ label: t`Open settings`, onPress: () => openSettings('notificationsDenied') }}
            >{t`The system blocks this app’s notifications, so none arrives, whatever this switch says.`}</Note>
          )}
        </Field>
        <Choice
          label={t`Privacy`}
          hint={t`What is kept and shared`}
          leadingIcon="lock"
          icon="next"
          onPress={() => navigation.navigate('Privacy')}
          testID="settings-privacy"
        />
        <DeleteAllData />
      </Form>
    </Page>
  );
}
