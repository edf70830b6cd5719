import { Button, Choice, Form, Page, Stack, Text } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { shortWeekdayName } from '../../utils/format/rules';
import { formatTime, formatWake } from '../../utils/planning/time';
import { type Context, WEEKDAYS } from '../../utils/planning/types';
import { MAX_CONTEXTS, MIN_CONTEXTS } from '../../utils/planning/validation';
import type { ScreenProps } from '../routes';

const GUIDANCE = [
  'Add two or three places where you sleep: your own home, a partner’s, the week with the kids.',
  'Good. Add at least one more.',
  'Tap a place to change it. There is room for one more.',
  'Tap a place to change it. Three is the most.',
];

function exceptions({ weekdayWake }: Context, hour12: boolean): string | undefined {
  const days = WEEKDAYS.flatMap((weekday) => {
    const wake = weekdayWake[weekday] ?? null;
    return wake === null ? [] : `${shortWeekdayName(weekday)} ${formatWake(wake, hour12)}`;
  });
  return days.join(' · ') || undefined;
}

export function ContextsScreen({ navigation }: ScreenProps<'Contexts'>) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const enough = contexts.length >= MIN_CONTEXTS;
  return (
    <Page
      title="Your places"
      onBack={navigation.goBack}
      footer={
        <Button
          label="Done"
          disabled={!enough}
          onPress={() => navigation.popTo('Home')}
          testID="contexts-done"
        />
      }
    >
      <Form>
        <Text tone="soft">{GUIDANCE[contexts.length]}</Text>
        <Stack>
          {contexts.map((context) => (
            <Choice
              key={context.id}
              label={context.name}
              hint={exceptions(context, hour12)}
              colour={context.colour}
              value={formatTime(context.defaultWake, hour12)}
              icon="next"
              height={80}
              onPress={() => navigation.navigate('ContextEditor', { id: context.id })}
              testID={`context-card-${context.name}`}
            />
          ))}
          <Button
            label="Add a place"
            icon="plus"
            kind={enough ? 'outlined' : 'filled'}
            disabled={contexts.length >= MAX_CONTEXTS}
            onPress={() => navigation.navigate('ContextEditor', {})}
            testID="context-add"
          />
        </Stack>
      </Form>
    </Page>
  );
}
