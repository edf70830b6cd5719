import { select, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Button, ConfirmedButton, Row } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Submit } from '../../hooks/useSubmit';
import { longWeekday, shortDate, whenOf } from '../../utils/format/dates';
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
  const when = useSnapshot(({ morning, now }) => whenOf(morning ?? { date }, now.date));
  const weekday = longWeekday(date);
  const skip = select(when, {
    thisMorning: 'Skip this morning',
    today: 'Skip today',
    tomorrow: 'Skip tomorrow',
    other: `Skip ${weekday}`,
  });

  return (
    <Row $wrap>
      <Button
        {...BUTTON}
        label={t({
          message: 'Override',
          comment: 'Changes one morning’s alarm. A button in a row of three: keep it short',
        })}
        onPress={() => navigation.navigate('Change', { date })}
        testID="home-override"
      />
      {!isOff && (
        <ConfirmedButton
          {...BUTTON}
          label={
            hasUndo
              ? t({
                  message: 'Skip',
                  comment: 'Leaves out one alarm. A button in a row of three: keep it short',
                })
              : skip
          }
          question={{
            title: select(when, {
              thisMorning: 'Skip this morning?',
              today: 'Skip today?',
              tomorrow: 'Skip tomorrow?',
              other: `Skip ${weekday}?`,
            }),
            detail: t`No alarm will ring on ${{ date: shortDate(date) }}. Later mornings stay as planned.`,
            confirmLabel: t`Skip the alarm`,
            cancelLabel: t`Keep the alarm`,
          }}
          onPress={() => submit({ type: 'change', date, parts: { isOff: true } })}
          testID="home-skip"
        />
      )}
      <UndoButton date={date} submit={submit} {...BUTTON} />
    </Row>
  );
});
