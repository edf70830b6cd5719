import { t } from '@lingui/core/macro';

import { GridKey, MorningGrid, Remark, Stack, Text } from '../../components';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useGridLook } from '../../hooks/useGridLook';
import { usePreview } from '../../hooks/usePreview';
import { useSnapshot } from '../../hooks/useSnapshot';
import { daysIntoWeek, outcomeWords } from '../../utils/format/cells';
import { capitalise, nightOf, shortDate } from '../../utils/format/dates';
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
  calendars: CalendarInputs;
  from: string;
  /** Makes each morning a button. */
  onPaint?: ((morning: string) => void) | undefined;
}

/** The pattern alone, and what that means for the first morning. */
export function PatternPreview({ rules, calendars, from, onPaint }: Props) {
  const preview = usePreview();
  const today = useSnapshot(({ now }) => now.date);
  const firstWeekday = useFirstWeekday();
  const look = useGridLook('preview', onPaint);
  const lead = daysIntoWeek(from, firstWeekday);
  const count = Math.ceil((lead + LEAST_MORNINGS) / 7) * 7 - lead;
  const plans = preview.plans(from, count + 1, { rules, calendars, decisions: [] });
  const name = look.contexts.find(({ id }) => id === plans[0]?.contextId)?.name;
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
      {plans[0] && name && (
        <Remark icon="moon" tone="soft">
          {`${nightWords(from, today, name)} ${morningWords(shortDate(from), outcomeWords(plans[0], look.hour12))}`}
        </Remark>
      )}
      <DoubleOddWeekNote rules={rules} from={from} />
    </Stack>
  );
}
