import { t } from '@lingui/core/macro';

import { GridKey, MorningGrid, Remark, Stack, Text } from '../../components';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useGridLook } from '../../hooks/useGridLook';
import { usePreview } from '../../hooks/usePreview';
import { useSnapshot } from '../../hooks/useSnapshot';
import { daysIntoWeek, outcomeWords } from '../../utils/format/cells';
import { capitalise, nightOf, shortDate } from '../../utils/format/dates';
import { doTheSame } from '../../utils/planning/plans';
import type { CalendarInputs, Rule } from '../../utils/planning/types';
import { DoubleOddWeekNote } from '../rules/DoubleOddWeekNote';

const LEAST_MORNINGS = 22;

function nightWords(morning: string, today: string, place: string) {
  const { when, weekday, date } = nightOf(morning, today);
  switch (when) {
    case 'lastNight':
      return t`Last night: ${place}.`;
    case 'tonight':
      return t`Tonight: ${place}.`;
    case 'thisWeek':
      return capitalise(t`${weekday} night: ${place}.`);
    case 'later':
      return t`The night of ${date}: ${place}.`;
  }
}

const morningWords = (date: string, alarm: string) =>
  t({ message: `On ${date}: ${alarm}.`, comment: 'alarm is a time, or “no alarm”' });

interface Props {
  rules: Rule[];
  /** All the rules once it is saved. Null while it is unfinished. */
  outcome: Rule[] | null;
  calendars: CalendarInputs;
  from: string;
  /** Makes each morning a button. */
  onPaint?: ((morning: string) => void) | undefined;
}

/** The pattern alone, and what the first morning will really do. */
export function PatternPreview({ rules, outcome, calendars, from, onPaint }: Props) {
  const preview = usePreview();
  const today = useSnapshot(({ now }) => now.date);
  const firstWeekday = useFirstWeekday();
  const look = useGridLook('preview', onPaint);
  const lead = daysIntoWeek(from, firstWeekday);
  const count = Math.ceil((lead + LEAST_MORNINGS) / 7) * 7 - lead;
  const plans = preview.plans(from, count + 1, { rules, calendars, decisions: [] });
  const real = outcome ? preview.plans(from, count, { rules: outcome, calendars }) : plans;
  const [first] = real;
  const name = look.contexts.find(({ id }) => id === first?.contextId)?.name;
  return (
    <Stack $gap="s">
      <Text preset="strong" role="heading" aria-level={2}>{t`Your nights`}</Text>
      {onPaint && <Text preset="caption" tone="soft">{t`Tap a morning to change the night before it.`}</Text>}
      <MorningGrid
        from={from}
        plans={plans.slice(0, -1)}
        after={plans.at(-1)}
        firstWeekday={firstWeekday}
        look={look}
      />
      <GridKey contexts={look.contexts} />
      {real.some((plan, index) => !doTheSame(plan, plans[index])) && (
        <Remark icon="info" tone="soft">
          {t`This shows the pattern alone. Your shifts, holidays and other changes still apply.`}
        </Remark>
      )}
      {first && name && (
        <Remark icon="moon" tone="soft">
          {`${nightWords(from, today, name)} ${morningWords(shortDate(from), outcomeWords(first, look.hour12))}`}
        </Remark>
      )}
      <DoubleOddWeekNote rules={rules} from={from} />
    </Stack>
  );
}
