import type { Rule, RuleOf, RuleType, Wake } from '../types';
import { alternatingWeeks } from './alternatingWeeks';
import { calendar } from './calendar';
import { cycle } from './cycle';
import { dateRange, hasWake } from './dateRange';
import type { RuleLogic } from './ruleType';
import { monthlyWeekends } from './monthlyWeekends';
import { otherwise } from './otherwise';
import { weekdays } from './weekdays';
import { weekParity } from './weekParity';

const RULE_TYPES: { [Type in RuleType]: RuleLogic<Type> } = {
  alternatingWeeks,
  weekdays,
  cycle,
  monthlyWeekends,
  weekParity,
  dateRange,
  otherwise,
  calendar,
};

export const logicOf = <Type extends RuleType>({ type }: { type: Type }): RuleLogic<Type> => RULE_TYPES[type];

export const isRange = (rule: { type: RuleType }) => logicOf(rule).tier === 'range';

export const isLast = (rule: { type: RuleType }) => logicOf(rule).tier === 'last';

/** A date range that says what rings. */
export type Break = RuleOf<'dateRange'> & { wake: Wake };

export const isBreak = (rule: Rule): rule is Break => rule.type === 'dateRange' && hasWake(rule);
