import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Button, Row } from '../../components';
import { haptics } from '../../hooks/haptics';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Submit } from '../../hooks/useSubmit';
import { givesPlace } from '../../utils/planning/kindRules';
import type { Navigation } from '../routes';
import { BUTTON } from './buttonLook';
import { UndoButton } from './UndoButton';

/** The answers that are not a house. */
export function OtherAnswers({ date, submit }: { date: string; submit: Submit }) {
  const navigation = useNavigation<Navigation>();
  const hasRules = useSnapshot(({ rules }) => rules.some(givesPlace));

  function wantNoAlarm() {
    haptics.choose();
    void submit({ type: 'change', date, parts: { isOff: true } });
  }

  return (
    <Row $wrap>
      <Button
        {...BUTTON}
        label={t({ message: 'Other time', comment: 'A button in a row of three: keep it short' })}
        onPress={() => navigation.navigate('Change', { date })}
        testID="home-override"
      />
      <Button {...BUTTON} label={t`No alarm`} onPress={wantNoAlarm} testID="home-no-alarm" />
      <UndoButton date={date} submit={submit} {...BUTTON} />
      {!hasRules && (
        <Button {...BUTTON} label={t`Add a pattern`} onPress={() => navigation.navigate('Patterns')} />
      )}
    </Row>
  );
}
