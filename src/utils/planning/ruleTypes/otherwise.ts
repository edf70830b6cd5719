import { betweenItsDates, type RuleLogic, oneContextFault } from './ruleType';

export const otherwise: RuleLogic<'otherwise'> = {
  tier: 'last',
  spans: betweenItsDates,
  matcher: () => () => 0,
  period: () => 7,
  validate: (draft) => ({ contextIds: oneContextFault(draft) }),
  clean: () => ({}),
  reason: () => ({ code: 'otherwise' }),
};
