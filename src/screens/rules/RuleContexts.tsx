import { t } from '@lingui/core/macro';

import { Chip, Chips, Field, Rows, SectionRow } from '../../components';
import { haptics } from '../../hooks/haptics';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { FieldsProps } from './editorDraft';

/** For a rule with one context. With `optional`, a second tap takes the choice back. */
export function OneContext({ draft, errors, change, optional }: FieldsProps & { optional?: boolean }) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  return (
    <Field label={optional ? t`Place, if not as usual` : t`Place`} error={errors.contextIds}>
      <Chips label={t`Place`}>
        {contexts.map(({ id, name, colour }) => {
          const selected = draft.contextIds[0] === id;
          function choose() {
            haptics.choose();
            change({ contextIds: selected && optional ? [] : [id] });
          }
          return (
            <Chip
              key={id}
              label={name}
              colour={colour}
              selected={selected}
              onPress={choose}
              testID={`rule-context-${name}`}
            />
          );
        })}
      </Chips>
    </Field>
  );
}

interface SequenceProps extends FieldsProps {
  most: number;
  /** As "Week 2". */
  stepName: (index: number) => string;
}

/** For a rule whose contexts take turns. A place's button adds a step, and a step's button changes its place. */
export function ContextSequence({ draft: { contextIds }, errors, change, most, stepName }: SequenceProps) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  // A step whose place was deleted is filled first, so that the cycle keeps its rhythm.
  const next = contextIds.includes(null) ? contextIds.indexOf(null) : contextIds.length;
  const isFull = next >= most;
  const step = stepName(next);

  function put(index: number, id: string | null) {
    haptics.choose();
    change({ contextIds: [...contextIds.slice(0, index), id, ...contextIds.slice(index + 1)] });
  }

  return (
    <Field
      label={
        isFull
          ? t`Places in turn`
          : t({ message: `${step}: tap its place`, comment: 'step is as “Week 2” or “Odd weeks”' })
      }
      error={errors.contextIds}
    >
      {!isFull && (
        <Chips label={t`Add a place`} role="group">
          {contexts.map(({ id, name, colour }) => (
            <Chip
              key={id}
              label={name}
              colour={colour}
              onPress={() => put(next, id)}
              testID={`rule-context-${name}`}
            />
          ))}
        </Chips>
      )}
      <Rows>
        {contextIds.map((contextId, index) => {
          const position = contexts.findIndex(({ id }) => id === contextId);
          const context = contexts[position];
          return (
            <SectionRow
              key={index}
              title={context?.name ?? t`No place`}
              tone={context?.colour}
              value={stepName(index)}
              icon="repeat"
              accessibilityHint={t`Changes its place`}
              onPress={() => put(index, contexts[(position + 1) % contexts.length]?.id ?? null)}
              testID="rule-step"
            />
          );
        })}
        {contextIds.length > 0 && (
          <SectionRow
            title={t`Remove the last`}
            tone="soft"
            icon="minus"
            onPress={() => change({ contextIds: contextIds.slice(0, -1) })}
          />
        )}
      </Rows>
    </Field>
  );
}
