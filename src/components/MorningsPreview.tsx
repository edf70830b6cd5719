import { nightAndMorning } from '../utils/format/rules';
import { planMornings } from '../utils/planning/planMorning';
import { formatWake } from '../utils/planning/time';
import type { Plan, PlanInputs } from '../utils/planning/types';
import type { Tone } from '../utils/theme/theme';
import { Card, Dot, Row, Stack } from './layout';
import { Text } from './Text';

const MORNINGS = 14;

function outcome(plan: Plan, { contexts, hour12 }: PlanInputs): { text: string; tone: Tone } {
  if (plan.kind === 'ask') return { text: 'will ask', tone: 'soft' };
  const context = contexts.find(({ id }) => id === plan.contextId);
  const words = [
    context?.name,
    formatWake(plan.wakeMinutes ?? 'off', hour12),
    plan.source !== 'auto' && '(your change)',
  ];
  return { text: words.filter(Boolean).join(' '), tone: context?.colour ?? 'text' };
}

export function MorningsPreview({ from, inputs }: { from: string; inputs: PlanInputs }) {
  return (
    <Stack $gap="s">
      <Text preset="strong" role="heading">{`The next ${MORNINGS} mornings`}</Text>
      <Card $gap="s">
        {planMornings(from, MORNINGS, inputs).map((plan) => {
          const { text, tone } = outcome(plan, inputs);
          return (
            <Row key={plan.date} testID="preview-row">
              <Dot $tone={plan.kind === 'ask' ? 'line' : tone} $size={8} />
              <Text preset="caption" tone="soft">
                {`${nightAndMorning(plan.date)} · `}
                <Text
                  preset="caption"
                  tone={tone}
                  style={{ fontWeight: plan.kind === 'ask' ? '400' : '600' }}
                >
                  {text}
                </Text>
              </Text>
            </Row>
          );
        })}
      </Card>
    </Stack>
  );
}
