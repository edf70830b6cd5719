import { t } from '@lingui/core/macro';

import { Chip, Chips, Field } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useSubmit } from '../../hooks/useSubmit';
import type { Unanswered } from '../../utils/planning/types';

export const unansweredTitle = () => t`If I don’t answer`;

/** What rings on a morning whose question goes unanswered. A choice is saved at once. */
export function UnansweredField({
  isLabelled = true,
  onSaved,
}: {
  isLabelled?: boolean;
  onSaved?: () => void;
}) {
  const unanswered = useSnapshot(({ settings }) => settings.unanswered);
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const { submit, errors } = useSubmit();
  const choose = async (choice: Unanswered) =>
    (await submit({ type: 'changeSettings', change: { unanswered: choice } })) && onSaved?.();

  return (
    <Field label={isLabelled ? unansweredTitle() : undefined} error={errors.form}>
      <Chips label={unansweredTitle()}>
        <Chip label={t`No alarm`} selected={unanswered === 'off'} onPress={() => choose('off')} />
        <Chip
          label={t`Earliest time`}
          selected={unanswered === 'earliest'}
          onPress={() => choose('earliest')}
        />
        {contexts.map(({ id, name, colour }) => (
          <Chip
            key={id}
            label={name}
            colour={colour}
            selected={typeof unanswered === 'object' && unanswered.contextId === id}
            onPress={() => choose({ contextId: id })}
          />
        ))}
      </Chips>
    </Field>
  );
}
