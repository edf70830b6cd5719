// The editor's fields for each type of rule.
import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import { Chip, Chips, Field, WeekdayPicker } from '../../components';
import { ordinalName } from '../../utils/format/rules';
import { MAX_ALTERNATING_WEEKS } from '../../utils/planning/ruleTypes/alternatingWeeks';
import { ORDINALS, WEEKEND_MORNINGS } from '../../utils/planning/ruleTypes/monthlyWeekends';
import type { RuleType } from '../../utils/planning/types';
import { CycleNights } from './CycleNights';
import type { FieldsProps } from './editorDraft';
import { RangeFields } from './RangeFields';
import { ContextSequence, OneContext } from './RuleContexts';
import { Anchor, StartAndEnd } from './RuleDates';

const toggled = (chosen: number[] | null | undefined, value: number) =>
  chosen?.includes(value) ? chosen.filter((each) => each !== value) : [...(chosen ?? []), value];

function Mornings({
  draft,
  errors,
  change,
  label,
  among,
}: FieldsProps & { label: string; among?: number[] }) {
  return (
    <Field label={label} error={errors.weekdays}>
      <WeekdayPicker
        label={label}
        weekdays={among}
        chosen={draft.weekdays ?? []}
        onPress={(weekday) => change({ weekdays: toggled(draft.weekdays, weekday) })}
        testID="rule-weekday"
      />
    </Field>
  );
}

function Ordinals({ draft: { ordinals }, errors, change }: FieldsProps) {
  return (
    <Field label={t`Weekends, counted by their Friday`} error={errors.ordinals}>
      <Chips label={t`Weekends`} role="group">
        {ORDINALS.map((ordinal) => (
          <Chip
            key={ordinal}
            role="checkbox"
            label={ordinalName(ordinal)}
            selected={ordinals?.includes(ordinal) ?? false}
            onPress={() => change({ ordinals: toggled(ordinals, ordinal) })}
            testID={`rule-ordinal-${ordinal}`}
          />
        ))}
      </Chips>
    </Field>
  );
}

function Handover({ draft: { handoverWeekday }, errors, change }: FieldsProps) {
  const label = t`First night of each stay`;
  return (
    <Field label={label} error={errors.handoverWeekday}>
      <WeekdayPicker
        single
        label={label}
        chosen={handoverWeekday ? [handoverWeekday] : []}
        onPress={(weekday) => change({ handoverWeekday: weekday })}
        testID="rule-weekday"
      />
    </Field>
  );
}

const weekName = (week: number) => t`Week ${week}`;

export const RULE_FIELDS: Record<RuleType, (props: FieldsProps) => ReactNode> = {
  weekdays: (props) => (
    <>
      <OneContext {...props} />
      <Mornings {...props} label={t`Mornings (Saturday follows Friday night)`} />
      <StartAndEnd {...props} />
    </>
  ),
  dateRange: RangeFields,
  calendar: OneContext,
  alternatingWeeks: (props) => (
    <>
      <ContextSequence {...props} most={MAX_ALTERNATING_WEEKS} stepName={(index) => weekName(index + 1)} />
      <Anchor {...props} label={t`Handover: first morning of week 1`} />
      <Mornings {...props} label={t`Only on some mornings (optional)`} />
      <StartAndEnd {...props} />
    </>
  ),
  cycle: (props) => (
    <>
      <CycleNights {...props} />
      <StartAndEnd {...props} />
    </>
  ),
  monthlyWeekends: (props) => (
    <>
      <OneContext {...props} />
      <Ordinals {...props} />
      <Mornings {...props} label={t`Mornings (Saturday follows Friday night)`} among={WEEKEND_MORNINGS} />
      <StartAndEnd {...props} />
    </>
  ),
  weekParity: (props) => (
    <>
      <ContextSequence
        {...props}
        most={2}
        stepName={(index) => (index === 0 ? t`Odd weeks` : t`Even weeks`)}
      />
      <Handover {...props} />
      <StartAndEnd {...props} />
    </>
  ),
  otherwise: (props) => (
    <>
      <OneContext {...props} />
      <StartAndEnd {...props} />
    </>
  ),
};
