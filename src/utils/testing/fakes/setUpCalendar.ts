import type { CalendarEvent } from '../../calendars/ports';
import type { Link } from '../../planning/types';
import type { CalendarKind } from '../../storage/schema';
import { otherwise } from '../examples';
import type { Phone } from '../phone';
import { setUpPhone } from '../setUpPhone';
import { linked } from './FakeCalendars';

type SetUp = Parameters<typeof setUpPhone>[1] & { kind?: CalendarKind; link?: Link };

/** A phone that is usually at A, with a calendar called Family in which "kids" marks B. */
export async function setUpCalendar(time: string, events: CalendarEvent[], setUp: SetUp = {}) {
  const { kind = 'device', link, ...options } = setUp;
  const phone = await setUpPhone(time, { rules: [otherwise('A')], ...options });
  if (options.hasStore) await setSubscribed(phone, true);
  const calendar = phone.calendars[kind].add('Family', events);
  const { error } = await phone.app.calendars.connect(kind);
  const rule = linked('B', { keyword: 'kids', allDay: 'mornings', ...link });
  const { found } = await phone.app.calendars.createTryOut()(rule);
  const result = await phone.submit({ type: 'saveRule', rule, found });
  if (error ?? !result?.ok) throw new Error(`Set-up was refused: ${error ?? JSON.stringify(result)}`);
  await phone.app.calendars.syncNow();
  await phone.open();
  phone.system.delivered.length = 0;
  return { phone, calendar, rule };
}

/** The store changes its word, and the app hears of it at a launch. */
export async function setSubscribed(phone: Phone, isSubscribed: boolean) {
  if (isSubscribed) phone.store.subscribe();
  else phone.store.expire();
  await phone.wake();
}
