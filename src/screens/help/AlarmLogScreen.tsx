import { t } from '@lingui/core/macro';
import { FlatList } from 'react-native';

import {
  Button,
  Card,
  ErrorText,
  Intro,
  Note,
  Page,
  pageContent,
  Remark,
  Row,
  Stack,
  Text,
} from '../../components';
import { useAlarmLog } from '../../hooks/useAlarmLog';
import { useSnapshot } from '../../hooks/useSnapshot';
import { happenedAt, happening, isTrouble, type LoggedMorning } from '../../utils/format/alarmLog';
import { capitalise, longDate } from '../../utils/format/dates';
import { space } from '../../utils/theme/theme';
import type { ScreenProps } from '../routes';

const LINE = { justifyContent: 'space-between', rowGap: 0 } as const;

function Morning({ date, events, hour12 }: LoggedMorning & { hour12: boolean }) {
  return (
    <Card $gap="s" testID="log-morning">
      <Text preset="strong" role="heading">
        {capitalise(longDate(date))}
      </Text>
      {events.map((event, index) => (
        <Row key={index} $wrap accessible style={LINE}>
          {isTrouble(event) ? (
            <Remark icon="warning" tone="failed">
              {happening(event, hour12)}
            </Remark>
          ) : (
            <Text preset="caption">{happening(event, hour12)}</Text>
          )}
          <Text preset="caption" tone="soft" style={{ fontVariant: ['tabular-nums'] }}>
            {happenedAt(event, date, hour12)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function AlarmLogScreen({ navigation }: ScreenProps<'AlarmLog'>) {
  const { mornings, retry, share, sharing } = useAlarmLog();
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const read = Array.isArray(mornings) ? mornings : null;
  return (
    <Page
      title={t`Alarm log`}
      onBack={navigation.goBack}
      footer={
        read && (
          <>
            <ErrorText
              message={sharing === 'failed' ? t`The log could not be shared. Try again.` : undefined}
            />
            {sharing === 'copied' && (
              <Remark icon="tick" tone="armed" role="alert">{t`Copied. Paste it into a message.`}</Remark>
            )}
            <Button label={t`Share as text`} onPress={() => share(read)} testID="log-share" />
          </>
        )
      }
    >
      <FlatList
        data={read}
        tabIndex={0}
        keyExtractor={({ date }) => date}
        contentContainerStyle={[pageContent, { gap: space.s }]}
        renderItem={({ item }) => <Morning {...item} hour12={hour12} />}
        ListHeaderComponent={
          <Text
            preset="caption"
            tone="soft"
            style={{ marginBottom: space.s }}
          >{t`A shared log has these times, the app’s version and the kind of phone. It names no place, rule or calendar.`}</Text>
        }
        ListEmptyComponent={
          mornings === 'failed' ? (
            <Note action={{ label: t`Retry`, onPress: retry }}>{t`The log could not be read.`}</Note>
          ) : (
            read && (
              <Stack style={{ marginTop: space.xl }}>
                <Intro title={t`Nothing yet`}>{t`Each alarm appears here as soon as it is armed.`}</Intro>
              </Stack>
            )
          )
        }
      />
    </Page>
  );
}
