import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button, Choice, Form, Page, Remark, Stack, Text } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { exceptionsInWords } from '../../utils/format/contexts';
import { formatTime } from '../../utils/planning/time';
import { MAX_CONTEXTS, MIN_CONTEXTS } from '../../utils/planning/validation';
import type { ScreenProps } from '../routes';

const guidance = () => [
  t`Add two or three places where you sleep: your own home, a partner’s, the week with the kids.`,
  t`Good. Add at least one more.`,
  t`Tap a place to change it. There is room for one more.`,
  t`Tap a place to change it. Three is the most.`,
];

export function ContextsScreen({ navigation }: ScreenProps<'Contexts'>) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const enough = contexts.length >= MIN_CONTEXTS;
  const [isSettingUp] = useState(!enough);
  return (
    <Page
      title={t`Your places`}
      onBack={navigation.goBack}
      footer={
        <Button
          label={isSettingUp ? t`Next: your pattern` : t`Done`}
          disabled={!enough}
          onPress={() =>
            isSettingUp ? navigation.navigate('Patterns', { isSettingUp }) : navigation.popTo('Home')
          }
          testID="contexts-done"
        />
      }
    >
      <Form>
        <Text tone="soft">{guidance()[contexts.length]}</Text>
        <Stack>
          {contexts.map((context) => (
            <Choice
              key={context.id}
              label={context.name}
              hint={exceptionsInWords(context, hour12) || undefined}
              colour={context.colour}
              value={formatTime(context.defaultWake, hour12)}
              icon="next"
              height={80}
              onPress={() => navigation.navigate('ContextEditor', { id: context.id })}
              testID={`context-card-${context.name}`}
            />
          ))}
          <Button
            label={t`Add a place`}
            icon="plus"
            kind={enough ? 'outlined' : 'filled'}
            disabled={contexts.length >= MAX_CONTEXTS}
            onPress={() => navigation.navigate('ContextEditor', {})}
            testID="context-add"
          />
        </Stack>
        {isSettingUp && (
          <Remark
            icon="calendar"
            tone="soft"
          >{t`Next you choose how your nights take turns, and the alarm is armed.`}</Remark>
        )}
      </Form>
    </Page>
  );
}
