import { Choice, Field, Fill, IconButton, Row, Stack, Text } from '../../components';
import { haptics } from '../../hooks/haptics';
import type { Context, Rule } from '../../utils/planning/types';
import { MAX_CYCLE_WEEKS } from '../../utils/planning/validation';
import { space } from '../../utils/theme/theme';

interface Props {
  rule: Rule;
  contexts: Context[];
  error: string | undefined;
  onChange: (contextIds: Rule['contextIds']) => void;
}

export function RulePlaces({ rule: { type, contextIds }, contexts, error, onChange }: Props) {
  const isCycle = type === 'alternatingWeeks';
  // A week whose place was deleted is filled first, so that the cycle keeps its rhythm.
  const nextWeek = contextIds.includes(null) ? contextIds.indexOf(null) : contextIds.length;
  const isFull = isCycle && nextWeek >= MAX_CYCLE_WEEKS;
  const cycleHint = isFull
    ? `A cycle has at most ${MAX_CYCLE_WEEKS} weeks.`
    : `Tap the place for week ${nextWeek + 1}${nextWeek < 2 ? '' : ', if there is one'}. The weeks then repeat.`;

  function choose(id: string) {
    haptics.choose();
    onChange(isCycle ? [...contextIds.slice(0, nextWeek), id, ...contextIds.slice(nextWeek + 1)] : [id]);
  }

  return (
    <Field
      label={isCycle ? 'Places, week by week' : 'Place'}
      hint={isCycle ? cycleHint : undefined}
      error={error}
    >
      {contexts.map(({ id, name, colour }) => (
        <Choice
          key={id}
          label={name}
          colour={colour}
          icon={isCycle ? 'plus' : undefined}
          selected={isCycle ? undefined : contextIds[0] === id}
          disabled={isFull}
          onPress={() => choose(id)}
          testID={`rule-context-${name}`}
        />
      ))}
      {isCycle && contextIds.length > 0 && (
        <Stack style={{ gap: 0, paddingLeft: space.m }}>
          {contextIds.map((contextId, week) => {
            const context = contexts.find(({ id }) => id === contextId);
            return (
              <Row key={`${week} of ${contextIds.length}`} $gap="m" testID="rule-week">
                <Text tone="soft">{`Week ${week + 1}`}</Text>
                <Fill>
                  <Text preset="strong" tone={context?.colour ?? 'answer'}>
                    {context?.name ?? 'Unassigned'}
                  </Text>
                </Fill>
                <IconButton
                  icon="close"
                  label={`Remove week ${week + 1}`}
                  onPress={() => onChange(contextIds.filter((_, index) => index !== week))}
                />
              </Row>
            );
          })}
        </Stack>
      )}
    </Field>
  );
}
