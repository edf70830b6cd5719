import type { Rule, RuleType, Wake } from '../types';
import { alternatingWeeks } from './alternatingWeeks';
import { calendar } from './calendar';
import { cycle } from './cycle';
import { dateRange } from './dateRange';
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

/** What rings during the rule if it is a break, or else null. */
export const breakWake = (rule: Rule): Wake | null => ('wake' in rule ? (rule.wake ?? null) : null);
