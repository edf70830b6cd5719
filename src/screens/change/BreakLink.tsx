import { t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { Button } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { breakOn } from '../../utils/format/monthRows';
import { ruleTitle } from '../../utils/format/rules';
import { target } from '../../utils/theme/theme';

/** Names the break that the morning lies in, and leads to it. */
export function BreakLink({ date }: { date: string }) {
  const navigation = useNavigation();
  const rules = useSnapshot((snapshot) => snapshot.rules);
  const rule = useMemo(() => breakOn(date, rules), [date, rules]);
  if (!rule) return null;
  return (
    <Button
      label={t`Part of “${{ name: ruleTitle(rule) }}”`}
      accessibilityHint={t`Opens the break`}
      kind="quiet"
      icon="calendar"
      height={target.least}
      onPress={() => navigation.dispatch(StackActions.replace('RuleEditor', { id: rule.id }))}
      testID="override-break"
    />
  );
}
