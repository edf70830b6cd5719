import { t } from '@lingui/core/macro';
import type { ComponentProps } from 'react';

import { CyclePainter } from '../../components';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useGridLook } from '../../hooks/useGridLook';
import { usePreview } from '../../hooks/usePreview';
import type { Rule } from '../../utils/planning/types';

const words = () => ({
  length: t`How many nights until it repeats?`,
  fill: t({ message: 'Fill the empty nights with', comment: 'Heading over the places' }),
  paint: t({ message: 'Paint with', comment: 'Heading over the places or shifts to tap onto days' }),
  hint: t`Tap a morning to change the night before it.`,
  move: t`Move every handover`,
  earlier: t`A night earlier`,
  later: t`A night later`,
});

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
      words={words()}
      firstWeekday={firstWeekday}
      look={look}
      plansOf={(count) => preview.plans(from, count, { rules: [rule], decisions: [] })}
    />
  );
}
