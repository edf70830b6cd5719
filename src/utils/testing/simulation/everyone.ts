import { CALENDAR_PERSON } from './calendarPerson';
import { NON_SUBSCRIBER } from './nonSubscriber';
import { PEOPLE, WEEK_ABOUT } from './people';
import { subscribersLike } from './subscribers';

export const EVERYONE = [...PEOPLE, CALENDAR_PERSON, ...subscribersLike(WEEK_ABOUT), NON_SUBSCRIBER];
