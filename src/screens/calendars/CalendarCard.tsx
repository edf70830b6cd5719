import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button, Card, Remark, Text } from '../../components';
import { type CalendarConnection, type CalendarSource, troubleOf } from '../../hooks/useCalendars';
import { useSnapshot } from '../../hooks/useSnapshot';
import { calendarName } from '../../utils/format/calendars';
import { ago } from '../../utils/format/dates';
import { space, target } from '../../utils/theme/theme';
import { WatchFields } from '../early/WatchFields';
import { ConfirmEdit } from '../rules/ConfirmEdit';
import { CalendarLinks } from './CalendarLinks';

const REMEDIES = {
  connect: msg`Connect`,
  signIn: msg`Sign in again`,
  find: msg`Find it again`,
  settings: msg`Open settings`,
};

const ACCESS = {
  google: msg`With the last calendar, the app’s access to your Google account goes too.`,
  device:
    Platform.OS === 'web'
      ? msg`So is the app’s copy of the file.`
      : msg`Calendar access can be switched off in the phone’s settings.`,
};

function ConfirmDisconnect({
  source,
  ...answers
}: {
  source: CalendarSource;
  onConfirm(): void;
  onCancel(): void;
}) {
  const { sourceIds, links } = useSnapshot((snapshot) => snapshot.calendars);
  const calendars = {
    sourceIds: sourceIds.filter((id) => id !== source.id),
    links: links.filter(({ sourceId }) => sourceId !== source.id),
  };
  return (
    <ConfirmEdit
      title={t`Disconnect this calendar?`}
      edit={{ calendars }}
      note={`${t`What was read from it is deleted.`} ${t(ACCESS[source.kind])}`}
      confirmLabel={t`Disconnect`}
      {...answers}
    />
  );
}

export function CalendarCard({
  source,
  connection,
}: {
  source: CalendarSource;
  connection: CalendarConnection;
}) {
  const { id, lastSyncAt } = source;
  const name = calendarName(source);
  const timeAgo = useSnapshot(({ now }) => lastSyncAt !== null && ago(lastSyncAt, now.epochMs));
  const [isDisconnecting, setIsDisconnecting] = useState(false);
  const trouble = troubleOf(source);
  const remedy = trouble?.remedy;
  return (
    <Card $gap="s" style={{ paddingBottom: space.xs }} testID="calendar-source">
      <Text preset="strong">{name}</Text>
      {timeAgo && (
        <Remark icon={trouble ? 'clock' : 'tick'} tone={trouble ? 'soft' : 'armed'}>
          {t`Last synced ${timeAgo}`}
        </Remark>
      )}
      {trouble && (
        <Remark role="alert" icon="warning" tone="answer">
          {trouble.words}
        </Remark>
      )}
      {remedy && (
        <Button
          label={t(REMEDIES[remedy])}
          kind="outlined"
          tone="answer"
          onPress={remedy === 'settings' ? connection.openSettings : connection.connect}
          testID="calendar-remedy"
        />
      )}
      <CalendarLinks sourceId={id} />
      <WatchFields sourceId={id} />
      <Button
        label={t`Disconnect`}
        aria-label={t`Disconnect ${name}`}
        kind="plain"
        tone="failed"
        height={target.least}
        onPress={() => setIsDisconnecting(true)}
        testID="calendar-disconnect"
      />
      {isDisconnecting && (
        <ConfirmDisconnect
          source={source}
          onConfirm={() => connection.disconnect(source)}
          onCancel={() => setIsDisconnecting(false)}
        />
      )}
    </Card>
  );
}
