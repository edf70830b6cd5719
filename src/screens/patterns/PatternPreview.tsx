import { MorningGrid, Remark, Stack, Text } from '../../components';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useGridLook } from '../../hooks/useGridLook';
import { usePreview } from '../../hooks/usePreview';
import { useSnapshot } from '../../hooks/useSnapshot';
import { daysIntoWeek, outcomeWords } from '../../utils/format/cells';
import { capitalise, nightName, shortDate } from '../../utils/format/dates';
import type { Rule } from '../../utils/planning/types';
import { DoubleOddWeekNote } from '../rules/DoubleOddWeekNote';

const LEAST_NIGHTS = 22;

interface Props {
  rules: Rule[];
  from: string;
  /** Makes each night a button. */
  onPaint?: (morning: string) => void;
}

/** The pattern alone, in nights, and what that means for the first morning. */
export function PatternPreview({ rules, from, onPaint }: Props) {
  const preview = usePreview();
  const today = useSnapshot(({ now }) => now.date);
  const firstWeekday = useFirstWeekday();
  const look = useGridLook('preview', onPaint);
  const nights = Math.max(LEAST_NIGHTS, ...rules.map(({ contextIds }) => contextIds.length));
  const lead = daysIntoWeek(from, firstWeekday);
  const plans = preview.plans(from, Math.ceil((lead + nights) / 7) * 7 - lead, { rules, decisions: [] });
  const name = look.contexts.find(({ id }) => id === plans[0]?.contextId)?.name;
  return (
    <Stack $gap="s">
      <Text preset="strong" role="heading" aria-level={2}>
        Your nights
        {onPaint && (
          <Text preset="caption" tone="soft">
            {' · tap one to change it'}
          </Text>
        )}
      </Text>
      <MorningGrid from={from} plans={plans} firstWeekday={firstWeekday} look={look} />
      {plans[0] && name && (
        <Remark icon="moon" tone="soft">
          {`${capitalise(nightName(from, today))}: ${name}. On ${shortDate(from)}: ${outcomeWords(plans[0], look.hour12)}.`}
        </Remark>
      )}
      <DoubleOddWeekNote rules={rules} from={from} />
    </Stack>
  );
}
