import { Chip, Chips, Field, Rows, SectionRow } from '../../components';
import { haptics } from '../../hooks/haptics';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { FieldsProps } from './editorDraft';

/** For a rule with one context. With `optional`, a second tap takes the choice back. */
export function OneContext({ draft, errors, change, optional }: FieldsProps & { optional?: boolean }) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  return (
    <Field label={optional ? 'Place, if not as usual' : 'Place'} error={errors.contextIds}>
      <Chips label="Place">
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

  function put(index: number, id: string | null) {
    haptics.choose();
    change({ contextIds: [...contextIds.slice(0, index), id, ...contextIds.slice(index + 1)] });
  }

  return (
    <Field label={isFull ? 'Places in turn' : `${stepName(next)}: tap its place`} error={errors.contextIds}>
      {!isFull && (
        <Chips label="Add a place" role="group">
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
              title={context?.name ?? 'No place'}
              tone={context?.colour}
              value={stepName(index)}
              icon="repeat"
              accessibilityHint="Changes its place"
              onPress={() => put(index, contexts[(position + 1) % contexts.length]?.id ?? null)}
              testID="rule-step"
            />
          );
        })}
        {contextIds.length > 0 && (
          <SectionRow
            title="Remove the last"
            tone="soft"
            icon="minus"
            onPress={() => change({ contextIds: contextIds.slice(0, -1) })}
          />
        )}
      </Rows>
    </Field>
  );
}
