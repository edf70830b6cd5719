import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Button, ConfirmedButton, Row } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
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

export const MorningActions = memo(function MorningActions({
  date,
  submit,
}: {
  date: string;
  submit: Submit;
}) {
  const navigation = useNavigation<Navigation>();
  const source = useSnapshot(({ morning }) => morning?.source ?? 'auto');
  const isOff = useSnapshot(({ morning }) => morning?.kind === 'off');
  const name = useSnapshot(({ morning, now }) => morningName(morning ?? { date }, now.date));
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
        {!isOff && (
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
});
