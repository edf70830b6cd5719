import { betweenItsDates, type Kind, oneContextError } from './kind';

export const otherwise: Kind<'otherwise'> = {
  name: 'All others',
  tier: 'last',
  spans: betweenItsDates,
  matcher: () => () => 0,
  period: () => 7,
  validate: (draft) => ({ contextIds: oneContextError(draft) }),
  clean: () => ({}),
  describe: () => 'All other mornings',
  reason: () => 'Your usual place',
};
