import { Platform } from 'react-native';

import { Card, Field, Remark, Text } from '../../components';

const HERE = Platform.OS === 'web' ? 'in this browser' : 'on this phone';

const CLOUD = Platform.select({
  ios: 'Once backup is on, your own iCloud gets a copy. The app does not encrypt the file. Your iPhone’s own device backup includes the app’s data either way.',
  android: 'Once backup is on, your own Google account gets a copy. The app does not encrypt the file.',
  default:
    'On a phone with backup on, your own iCloud or Google account gets a copy. The app does not encrypt the file. An iPhone’s own device backup includes the app’s data either way.',
});

/** The short form of docs/privacy.md: one paragraph for each party that gets anything. */
export function PrivacyCard({ hasWatches }: { hasWatches: boolean }) {
  return (
    <Field label="Privacy">
      <Card testID="settings-privacy">
        <Text>{`The app has no account. It keeps your places, rules and history ${HERE}.`}</Text>
        <Remark icon="star" tone="soft">
          A phone checks with its app store through RevenueCat, also in limited mode. RevenueCat gets a random
          identifier, your receipts, and details such as the phone’s model and IP address.
        </Remark>
        <Remark icon="calendar" tone="soft">
          Once you connect Google, it sees which calendars and dates the app reads, but not your keywords. No
          event’s title or location is kept, from any calendar.
        </Remark>
        <Remark icon="cloud" tone="soft">
          {CLOUD}
        </Remark>
        {hasWatches && (
          <Remark icon="watch" tone="soft">
            Your watch gets the dates, times and place names of the next 14 mornings. Widgets show them
            without sending anything.
          </Remark>
        )}
        <Text>No place, rule or event goes to anyone else.</Text>
      </Card>
    </Field>
  );
}
