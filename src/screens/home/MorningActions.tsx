import { useNavigation } from '@react-navigation/native';

import { Button, ConfirmedButton, Row } from '../../components';
import { type HomeMorning, useSnapshot } from '../../hooks/useSnapshot';
import type { Submit } from '../../hooks/useSubmit';
import { useUpEarly } from '../../hooks/useUpEarly';
import { morningName, shortDate } from '../../utils/format/dates';
import { space } from '../../utils/theme/theme';
import type { Navigation } from '../routes';

const BUTTON = {
  kind: 'quiet',
  tone: 'soft',
  style: { flexGrow: 1, paddingHorizontal: space.s + space.xs },
} as const;

export function MorningActions({ morning, submit }: { morning: HomeMorning; submit: Submit }) {
  const navigation = useNavigation<Navigation>();
  const { date, source, kind } = morning;
  const name = useSnapshot(({ now }) => morningName(morning, now.date));
  const upEarly = useUpEarly();
  const undo = source === 'auto' ? null : () => submit({ type: 'undo', date, source });

  return (
    <>
      {upEarly.getUp && (
        <Button label="I’m up" kind="outlined" icon="sun" onPress={upEarly.getUp} testID="home-up" />
      )}
      {upEarly.undo && (
        <Button
          {...BUTTON}
          label="Undo “I’m up”"
          icon="undo"
          onPress={upEarly.undo}
          testID={undo ? 'home-undo-up' : 'home-undo'}
        />
      )}
      <Row $wrap>
        <Button
          {...BUTTON}
          label="Override"
          onPress={() => navigation.navigate('Change', { date })}
          testID="home-override"
        />
        {kind !== 'off' && (
          <ConfirmedButton
            {...BUTTON}
            label={undo ? 'Skip' : `Skip ${name}`}
            question={{
              title: `Skip ${name}?`,
              detail: `No alarm will ring on ${shortDate(date)}. Later mornings stay as planned.`,
              confirmLabel: 'Skip the alarm',
              cancelLabel: 'Keep the alarm',
            }}
            onPress={() =>
              submit({
                type: 'decide',
                decision: { date, source: 'skip', contextId: null, wakeMinutes: null },
              })
            }
            testID="home-skip"
          />
        )}
        {/* A new button for each decision, so that a double tap takes back only one. */}
        {undo && (
          <Button key={source} {...BUTTON} label="Undo" icon="undo" onPress={undo} testID="home-undo" />
        )}
      </Row>
    </>
  );
}
