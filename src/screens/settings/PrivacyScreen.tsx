import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import { Card, Form, Icon, type IconName, Page, Row, Stack, Text } from '../../components';
import { useHasWatches } from '../../hooks/useWatch';
import type { ScreenProps } from '../routes';

const keptHere = () =>
  Platform.select({
    web: t`The app has no account. It keeps your places, rules and history in this browser.`,
    default: t`The app has no account. It keeps your places, rules and history on this phone.`,
  });

const cloud = () =>
  [
    Platform.select({
      ios: t`Once backup is on, your own iCloud gets a copy.`,
      android: t`Once backup is on, your own Google account gets a copy.`,
      default: t`On a phone with backup on, your own iCloud or Google account gets a copy.`,
    }),
    t`The app does not encrypt the file.`,
    Platform.OS !== 'android' && t`An iPhone’s own device backup includes the app’s data either way.`,
  ]
    .filter(Boolean)
    .join(' ');

function Party({ icon, name, children }: { icon: IconName; name: string; children: string }) {
  return (
    <Card $gap="s">
      <Row>
        <Icon name={icon} tone="soft" />
        <Text preset="strong" role="heading">
          {name}
        </Text>
      </Row>
      <Text tone="soft">{children}</Text>
    </Card>
  );
}

/** The short form of docs/privacy.md: one paragraph for each party that gets anything. */
export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const hasWatches = useHasWatches();
  return (
    <Page title={t`Privacy`} onBack={navigation.goBack}>
      <Form compact>
        <Text>{keptHere()}</Text>
        <Stack $gap="s" testID="privacy-parties">
          <Party
            icon="star"
            name={t`The app store`}
          >{t`A phone asks its store through RevenueCat, also in limited mode. RevenueCat gets a random ID, your receipts, and details such as phone model and IP address.`}</Party>
          <Party
            icon="calendar"
            name={t`Calendars`}
          >{t`Once you connect Google, it sees which calendars and dates the app reads, but not your keywords. No event’s title or location is kept, from any calendar.`}</Party>
          <Party icon="cloud" name={t`Backup`}>
            {cloud()}
          </Party>
          {hasWatches && (
            <Party
              icon="watch"
              name={t`Watch and widgets`}
            >{t`Your watch gets the next 14 mornings’ dates, times and place names. Widgets show them, and send nothing.`}</Party>
          )}
        </Stack>
        <Text>{t`No place, rule or event goes to anyone else.`}</Text>
      </Form>
    </Page>
  );
}
