import { t } from '@lingui/core/macro';

import { Card, Choice, Form, Page, Rows, SectionRow, Stack, Text } from '../../components';
import { APP_VERSION } from '../../hooks/useAlarmLog';
import { useTestRing } from '../../hooks/useTestRing';
import { ALARM_LOG_DAYS } from '../../utils/format/alarmLog';
import type { ScreenProps } from '../routes';
import { Silencers } from './Silencers';
import { TestRingButton } from './TestRingButton';
import { endings } from './testRingWords';

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const status = useTestRing()?.status;
  const isGoing = status === 'waiting' || status === 'ringing';
  return (
    <Page title={t`Help`} onBack={navigation.goBack}>
      <Form>
        <Stack $gap="s">
          <Card>
            <Stack $gap="xs">
              <Text preset="action" role="heading">{t`Will it wake you?`}</Text>
              <Text tone="soft">{t`Hear it ring in a few seconds, as on a real morning. Your alarm stays as it is.`}</Text>
            </Stack>
            <TestRingButton label={t`Test ring`} testID="test-ring" />
          </Card>
          {status && (
            <Rows>
              <SectionRow
                title={t`Last test`}
                detail={isGoing ? t`It is about to ring` : endings()[status].title}
                onPress={() => navigation.navigate('TestRing')}
                testID="test-ring-last"
              />
            </Rows>
          )}
        </Stack>
        <Silencers />
        <Choice
          label={t`Alarm log`}
          hint={t`The last ${ALARM_LOG_DAYS} days, to read or share`}
          leadingIcon="clock"
          icon="next"
          onPress={() => navigation.navigate('AlarmLog')}
          testID="help-log"
        />
        <Text preset="caption" tone="soft" centred testID="help-version">
          {`Wake Time Planner ${APP_VERSION}`}
        </Text>
      </Form>
    </Page>
  );
}
