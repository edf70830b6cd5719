import { CALENDAR_PERSON } from './calendarPerson';
import { BAVARIAN } from './bavarian';
import { FLYER } from './flyer';
import { NON_SUBSCRIBER } from './nonSubscriber';
import { PEOPLE, WEEK_ABOUT } from './people';
import { SHIFT_WORKER } from './shiftWorker';
import { subscribersLike } from './subscribers';

export const WITH_KINDS = [BAVARIAN, SHIFT_WORKER, FLYER];

/** A life's seed comes from its person's position, so newcomers go last. */
export const EVERYONE = [
  ...PEOPLE,
  CALENDAR_PERSON,
  ...subscribersLike(WEEK_ABOUT),
  NON_SUBSCRIBER,
  ...WITH_KINDS,
];
