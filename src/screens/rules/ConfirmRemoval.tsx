import { t } from '@lingui/core/macro';

import { useSnapshot } from '../../hooks/useSnapshot';
import { ruleTitle } from '../../utils/format/rules';
import { replacementOf } from '../../utils/planning/replacement';
import { withRuleSwitched } from '../../utils/planning/ruleOrder';
import { ConfirmEdit } from './ConfirmEdit';

const questions = () => ({
  delete: { title: t`Delete this rule?`, confirmLabel: t`Delete` },
  deleteBreak: { title: t`Delete this break?`, confirmLabel: t`Delete` },
  switchOff: { title: t`Switch this rule off?`, confirmLabel: t`Switch off` },
});

interface Props {
  id: string;
  action: keyof ReturnType<typeof questions>;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Deleting a rule and switching it off do the same to the mornings. */
export function ConfirmRemoval({ id, action, ...answers }: Props) {
  const saved = useSnapshot((snapshot) => snapshot.rules);
  const rules = withRuleSwitched(saved, id, false);
  const earlier = saved.find(
    (rule) => rule.enabled && replacementOf(rule, saved) && !replacementOf(rule, rules),
  );
  const title = earlier && ruleTitle(earlier);
  const note = title && t`“${title}”, which it replaced, will go on.`;
  return <ConfirmEdit {...questions()[action]} {...answers} edit={{ rules }} note={note} />;
}
