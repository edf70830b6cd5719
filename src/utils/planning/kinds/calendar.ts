import { hasLink } from '../links';
import { BY_CALENDAR } from '../reasons';
import { type Kind, NO_MATCH, oneContextError } from './kind';

/** It has no days of its own. `votes.ts` weighs its link like any other rule's. */
export const calendar: Kind<'calendar'> = {
  name: 'Calendar',
  tier: 'range',
  spans: () => [],
  matcher: () => () => NO_MATCH,
  period: () => Infinity,
  validate: (draft) => ({
    contextIds: oneContextError(draft),
    keyword: hasLink(draft) ? undefined : 'Choose a calendar, enter a keyword, or both.',
  }),
  clean: () => ({}),
  describe: () => 'Calendar events',
  reason: () => BY_CALENDAR,
};
