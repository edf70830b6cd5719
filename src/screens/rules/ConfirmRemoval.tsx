import { useSnapshot } from '../../hooks/useSnapshot';
import { ruleTitle } from '../../utils/format/rules';
import { replacementOf } from '../../utils/planning/replacement';
import { withRuleSwitched } from '../../utils/planning/ruleOrder';
import { ConfirmEdit } from './ConfirmEdit';

const QUESTIONS = {
  delete: { title: 'Delete this rule?', confirmLabel: 'Delete' },
  deleteBreak: { title: 'Delete this break?', confirmLabel: 'Delete' },
  switchOff: { title: 'Switch this rule off?', confirmLabel: 'Switch off' },
};

interface Props {
  id: string;
  action: keyof typeof QUESTIONS;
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
  const note = earlier && `“${ruleTitle(earlier)}”, which it replaced, will go on.`;
  return <ConfirmEdit {...QUESTIONS[action]} {...answers} edit={{ rules }} note={note} />;
}
