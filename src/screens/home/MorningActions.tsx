import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Button, ConfirmedButton, Row } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Submit } from '../../hooks/useSubmit';
import { morningName, shortDate } from '../../utils/format/dates';
import type { Navigation } from '../routes';
import { BUTTON } from './buttonLook';
import { UndoButton } from './UndoButton';

export const MorningActions = memo(function MorningActions({
  date,
  submit,
}: {
  date: string;
  submit: Submit;
}) {
  const navigation = useNavigation<Navigation>();
  const hasUndo = useSnapshot(({ changes }) => Boolean(changes[date]?.undo));
  const isOff = useSnapshot(({ morning }) => morning?.kind === 'off');
  const name = useSnapshot(({ morning, now }) => morningName(morning ?? { date }, now.date));

  return (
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
          label={hasUndo ? 'Skip' : `Skip ${name}`}
          question={{
            title: `Skip ${name}?`,
            detail: `No alarm will ring on ${shortDate(date)}. Later mornings stay as planned.`,
            confirmLabel: 'Skip the alarm',
            cancelLabel: 'Keep the alarm',
          }}
          onPress={() => submit({ type: 'change', date, parts: { isOff: true } })}
          testID="home-skip"
        />
      )}
      <UndoButton date={date} submit={submit} {...BUTTON} />
    </Row>
  );
});
