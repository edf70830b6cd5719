import { StackActions, useNavigation } from '@react-navigation/native';

import { Button } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { ruleTitle } from '../../utils/format/rules';
import { target } from '../../utils/theme/theme';

/** Names the break that the morning lies in, and leads to it. */
export function BreakLink({ ruleId }: { ruleId: string }) {
  const navigation = useNavigation();
  const rule = useSnapshot(({ rules }) => rules.find(({ id }) => id === ruleId));
  if (!rule) return null;
  return (
    <Button
      label={`Part of “${ruleTitle(rule)}”`}
      accessibilityHint="Opens the break"
      kind="quiet"
      icon="calendar"
      height={target.least}
      onPress={() => navigation.dispatch(StackActions.replace('RuleEditor', { id: ruleId }))}
      testID="override-break"
    />
  );
}
