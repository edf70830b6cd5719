import * as v from 'valibot';

import { ALL_DAY_MEANINGS, RANGE_REPEATS, type Rule, type RuleOf, type RuleType } from '../../planning/types';
import { between, count, date, wake, weekday } from './values';

const rule = <Type extends RuleType, Fields extends v.ObjectEntries>(type: Type, fields: Fields) =>
  v.object({
    type: v.literal(type),
    id: v.string(),
    order: count,
    enabled: v.boolean(),
    contextIds: v.array(v.nullable(v.string())),
    dayKindIds: v.nullish(v.array(v.nullable(v.string()))),
    startDate: v.nullish(date),
    endDate: v.nullish(date),
    replacedBy: v.nullish(v.array(v.string())),
    calendarSourceId: v.nullish(v.string()),
    keyword: v.nullish(v.string()),
    allDay: v.nullish(v.picklist(ALL_DAY_MEANINGS)),
    ...fields,
  });

const RULES = {
  alternatingWeeks: rule('alternatingWeeks', { anchorDate: date, weekdays: v.nullish(v.array(weekday)) }),
  weekdays: rule('weekdays', { weekdays: v.array(weekday) }),
  cycle: rule('cycle', { anchorDate: date }),
  monthlyWeekends: rule('monthlyWeekends', { ordinals: v.array(between(1, 5)), weekdays: v.array(weekday) }),
  weekParity: rule('weekParity', { handoverWeekday: weekday }),
  dateRange: rule('dateRange', {
    startDate: date,
    endDate: date,
    wake: v.nullish(wake),
    keepsLater: v.nullish(v.boolean()),
    overShifts: v.nullish(v.boolean()),
    name: v.nullish(v.string()),
    repeat: v.nullish(v.picklist(RANGE_REPEATS)),
  }),
  otherwise: rule('otherwise', {}),
  calendar: rule('calendar', {}),
} satisfies { [Type in RuleType]: v.GenericSchema<unknown, RuleOf<Type>> };

export const RulesSchema: v.GenericSchema<unknown, Rule[]> = v.array(v.variant('type', Object.values(RULES)));
