import type { ComponentProps } from 'react';

import { CyclePainter } from '../../components';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useGridLook } from '../../hooks/useGridLook';
import { usePreview } from '../../hooks/usePreview';
import type { Rule } from '../../utils/planning/types';

const WORDS = {
  length: 'How many nights until it repeats?',
  fill: 'Fill the empty nights with',
  paint: 'Paint with',
  hint: 'Tap a morning to change the night before it.',
  move: 'Move every handover',
  earlier: 'A night earlier',
  later: 'A night later',
};

type Props = Pick<
  ComponentProps<typeof CyclePainter>,
  'painting' | 'onChange' | 'from' | 'error' | 'testID' | 'choiceID'
>;

/** The painter with the user's places, and their wake times above the nights. */
export function PlacePainter(props: Props) {
  const { painting, from } = props;
  const [preview, firstWeekday, look] = [usePreview(), useFirstWeekday(), useGridLook('preview')];
  const rule: Rule = {
    id: 'painting',
    type: 'cycle',
    order: 0,
    enabled: true,
    anchorDate: painting.anchorDate,
    contextIds: painting.ids,
  };
  return (
    <CyclePainter
      {...props}
      choices={look.contexts}
      words={WORDS}
      firstWeekday={firstWeekday}
      look={look}
      plansOf={(count) => preview.plans(from, count, { rules: [rule], decisions: [] })}
    />
  );
}
