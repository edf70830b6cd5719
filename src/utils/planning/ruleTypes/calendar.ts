import { hasLink } from '../links';
import { type RuleLogic, NO_MATCH, oneContextFault } from './ruleType';

/** It has no days of its own. `votes.ts` weighs its link like any other rule's. */
export const calendar: RuleLogic<'calendar'> = {
  tier: 'range',
  spans: () => [],
  matcher: () => () => NO_MATCH,
  period: () => Infinity,
  validate: (draft) => ({
    contextIds: oneContextFault(draft),
    keyword: hasLink(draft) ? undefined : 'linkMissing',
  }),
  clean: () => ({}),
  reason: () => ({ code: 'calendar' }),
};
