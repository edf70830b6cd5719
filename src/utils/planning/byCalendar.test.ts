import moment from 'moment-timezone';

import {
  A,
  alternating,
  B,
  between,
  context,
  everyDay,
  inOrder,
  onBreak,
  onWeekdays,
  otherwise,
  worded,
} from '../testing/examples';
import { allDay, linked, timed } from '../testing/fakes/FakeCalendars';
import { addDays, dayNumber } from './days';
import { marksOf } from './eventMarks';
import { planMorning, planMornings } from './planMorning';
import { replaceRepeating } from './replaceRepeating';
import { markRules } from './ruleOrder';
import { cleanRule, validateRule } from './validation';
import { markLink, sameLinkAs } from './votes';

const C = context('C', 480);
const MONDAY = '2027-01-11';
const WEDNESDAY = '2027-01-13';
const inLondon = (date, minutes) => moment.tz(date, 'Europe/London').add(minutes, 'minutes').valueOf();
const overnight = timed('', '2027-01-12 18:00', '2027-01-13 08:00');
const dinner = timed('', '2027-01-13 17:00', '2027-01-13 20:00');

/** Each link is a rule and the events that it has found. */
function inputs(rules, ...links) {
  const span = [dayNumber('2027-01-01'), dayNumber('2028-02-01')];
  return {
    contexts: [A, B, C],
    rules: inOrder(...links.map(([rule]) => rule), ...rules),
    decisions: [],
    calendars: {
      sourceIds: ['family'],
      links: links.flatMap(([{ id }, events]) =>
        events
          ? { sourceId: 'family', ruleId: id, covered: [span], days: marksOf(events, span, inLondon) }
          : [],
      ),
    },
  };
}
const to = (contextId, events, more = {}) => [
  linked(contextId, { calendarSourceId: 'family', ...more }, `${contextId} ${more.keyword}`),
  events,
];
/** From Monday to the Tuesday after. */
const week = (given) =>
  planMornings(MONDAY, 9, given)
    .map(({ kind, contextId }) => (kind === 'ask' ? '?' : (contextId ?? '-')))
    .join('');
const wednesday = (given) => {
  const { kind, contextId, reason } = worded(WEDNESDAY, given);
  return [kind, contextId, reason];
};

describe('one morning', () => {
  test.each([
    ['an event alone', [], [to('B', [overnight])], ['alarm', 'B', 'From a calendar event']],
    ['a daytime event alone', [], [to('B', [dinner])], ['alarm', 'B', 'From a calendar event']],
    [
      'agreement',
      [everyDay('B')],
      [to('B', [overnight])],
      ['alarm', 'B', 'Your usual Wednesday, and a calendar event'],
    ],
    [
      'disagreement',
      [everyDay('A')],
      [to('B', [overnight])],
      ['ask', null, 'Rule says A, calendar event says B'],
    ],
    [
      'a daytime event against a rule',
      [everyDay('A')],
      [to('B', [dinner])],
      ['ask', null, 'Rule says A, calendar event says B'],
    ],
    [
      'a night against the usual place',
      [otherwise('A')],
      [to('B', [overnight])],
      ['alarm', 'B', 'From a calendar event'],
    ],
    [
      'a daytime event against the usual place',
      [otherwise('A')],
      [to('B', [dinner])],
      ['ask', null, 'Usually A, calendar event says B'],
    ],
    [
      'a daytime event at the usual place',
      [otherwise('B')],
      [to('B', [dinner])],
      ['alarm', 'B', 'From a calendar event'],
    ],
    [
      'two places',
      [everyDay('A')],
      [to('A', [overnight]), to('B', [dinner])],
      ['ask', null, 'Calendar events say A and B'],
    ],
    [
      'three places',
      [],
      ['A', 'B', 'C'].map((id) => to(id, [overnight])),
      ['ask', null, 'Calendar events point to all three places'],
    ],
    [
      'a link to a deleted place',
      [otherwise('A')],
      [to(null, [overnight])],
      ['ask', null, 'The place for this date was deleted'],
    ],
    [
      'a rule with a deleted place',
      [onWeekdays(null)],
      [to('B', [overnight])],
      ['ask', null, 'The place for this date was deleted'],
    ],
    [
      'a break over a disagreement',
      [onBreak(510, MONDAY, WEDNESDAY), everyDay('A')],
      [to('B', [overnight])],
      ['alarm', null, 'You are on a break'],
    ],
    [
      'a link that is switched off',
      [otherwise('A')],
      [to('B', [overnight], { enabled: false })],
      ['alarm', 'A', 'Your usual place'],
    ],
  ])('%s', (_, rules, links, expected) => expect(wednesday(inputs(rules, ...links))).toEqual(expected));

  test('an answer settles a disagreement, and a day off stays off', () => {
    const decisions = [{ date: WEDNESDAY, source: 'prompt', contextId: 'B', wakeMinutes: null }];
    expect(
      planMorning(WEDNESDAY, { ...inputs([everyDay('A')], to('B', [overnight])), decisions }),
    ).toMatchObject({ kind: 'alarm', wakeMinutes: 375 });
    const contexts = [A, { ...B, weekdayWake: { 3: 'off' } }];
    expect(wednesday({ ...inputs([], to('B', [overnight])), contexts })).toEqual([
      'off',
      'B',
      'Wednesdays are off',
    ]);
  });

  test('a reason that names two of the longest names fits in 80 characters', () => {
    const contexts = [A, B].map((each) => ({ ...each, name: each.name.repeat(24) }));
    for (const given of [
      inputs([everyDay('A')], to('B', [overnight])),
      inputs([otherwise('A')], to('B', [dinner])),
      inputs([], to('A', [dinner]), to('B', [dinner])),
    ]) {
      expect(worded(WEDNESDAY, { ...given, contexts }).reason).toMatch(/^(?=.*A{24})(?=.*B{24}).{0,80}$/);
    }
  });
});

describe('all-day events', () => {
  const whole = [allDay('', '2027-01-15', '2027-01-17')];
  const dayByDay = ['15', '16', '17'].map((day) => allDay('', `2027-01-${day}`));

  test.each([
    ['mornings', 'AAAABBBAA'],
    ['nights', 'AAAAABBBA'],
    ['handovers', 'AAAAABBAA'],
    [null, 'AAAA?BB?A'],
  ])('Friday to Sunday as %s, in one event or three', (meaning, expected) => {
    for (const events of [whole, dayByDay]) {
      expect(week(inputs([otherwise('A')], to('B', events, { allDay: meaning })))).toBe(expected);
    }
  });

  test('join across two links to one place, but not across places', () => {
    const [friday, ...rest] = dayByDay;
    const first = to('B', [friday], { allDay: 'handovers', keyword: 'one' });
    expect(week(inputs([otherwise('A')], first, to('B', rest, { allDay: 'handovers' })))).toBe('AAAAABBAA');
    expect(week(inputs([otherwise('A')], first, to('C', rest, { allDay: 'handovers' })))).toBe('AAAA?ACAA');
  });

  test('one that marks nothing asks, unless the rule agrees', () => {
    const lone = to('B', [allDay('', WEDNESDAY)], { allDay: 'handovers' });
    expect(wednesday(inputs([], lone))).toEqual(['ask', null, 'A calendar event may mean B']);
    expect([otherwise('A'), everyDay('A'), everyDay('B')].map((rule) => week(inputs([rule], lone)))).toEqual([
      'AA?AAAAAA',
      'AA?AAAAAA',
      'BBBBBBBBB',
    ]);
  });
});

describe('the usual place', () => {
  const rules = [onWeekdays('C', [1]), otherwise('A')];

  test('does not count while a link is unread, though rules and stored events do', () => {
    const unread = inputs(rules, to('B', [overnight]), to('C', null));
    expect([week(unread), worded('2027-01-12', unread).reason]).toEqual([
      'C?B????C?',
      'A linked calendar has not been read yet',
    ]);
    const read = inputs(rules, to('B', [overnight]));
    expect(week(read)).toBe('CABAAAACA');
  });

  test('counts only on the mornings that reads have covered', () => {
    const given = inputs([otherwise('A')], to('B', [overnight]));
    const stretch = (first, last) => [first, last].map((day) => dayNumber(`2027-01-${day}`));
    given.calendars.links[0].covered = [stretch(18, 18), stretch(11, 15)];
    expect(week(given)).toBe('AABAA??A?');
  });

  test('is not made to count by an event that is unsure, while another link is unread', () => {
    const lone = to('A', [allDay('', WEDNESDAY)], { allDay: 'handovers' });
    expect(week(inputs([otherwise('A')], lone, to('B', null)))).toBe('?????????');
  });

  test('counts outside the dates of a calendar rule that is unread', () => {
    expect(week(inputs([otherwise('A')], to('B', null, { endDate: WEDNESDAY })))).toBe('???AAAAAA');
  });

  test('counts when nothing is linked, or the link’s calendar was disconnected', () => {
    expect(week(inputs(rules))).toBe('CAAAAAACA');
    expect(week(inputs(rules, to('B', null, { calendarSourceId: 'gone' })))).toBe('CAAAAAACA');
  });
});

describe('a link on a rule', () => {
  const link = { calendarSourceId: 'family', keyword: 'kids', allDay: 'nights' };
  const saturdays = { ...onWeekdays('B', [6]), ...link };

  test('marks mornings outside the rule’s days and dates, so the rule is neither hidden nor ended', () => {
    expect(week(inputs([otherwise('A')], [saturdays, [overnight]]))).toBe('AABAABAAA');
    const past = { ...between('B', '2026-01-01', '2026-01-02'), ...link };
    expect(week(inputs([otherwise('A')], [past, [overnight]]))).toBe('AABAAAAAA');
    expect(markRules(inOrder(past, linked('B', link), everyDay('A'), saturdays), MONDAY)).toEqual([
      null,
      null,
      null,
      null,
    ]);
    expect(week(inputs([otherwise('A')], to('B', [overnight], { endDate: '2027-01-12' })))).toBe('AAAAAAAAA');
  });

  test.each([MONDAY, '2027-02-01'])('outlasts a new pattern from %s', (from) => {
    const given = inputs(
      [otherwise('A')],
      [saturdays, [timed('', '2027-03-02 18:00', '2027-03-03 08:00')]],
      to('C', []),
    );
    const rules = replaceRepeating(given.rules, [otherwise('C')], from, MONDAY);
    expect(rules.filter(({ calendarSourceId }) => calendarSourceId)).toHaveLength(2);
    const placeOn = (date) => planMorning(date, { ...given, rules }).contextId;
    expect([0, 1, 3].map((days) => placeOn(addDays('2027-03-03', days)))).toEqual(['B', 'C', 'C']);
  });

  test('goes on overruling the usual place until a later pattern begins, and both can still be edited', () => {
    const given = inputs([otherwise('A')], to('B', [overnight]));
    const rules = replaceRepeating(given.rules, [otherwise('C')], '2027-01-18', MONDAY);
    expect(week({ ...given, rules })).toBe('AABAAAACC');
    expect(rules.map((rule) => validateRule(rule, { ...given, rules }))).toEqual([{}, {}, {}]);
  });

  test('needs one place, a known calendar and a keyword within its limit', () => {
    const errors = (draft) => Object.keys(validateRule(draft, inputs([])));
    expect(errors(saturdays)).toEqual([]);
    expect(errors(linked('A', { keyword: ' \u200b ' }))).toEqual(['keyword']);
    expect(errors(linked('A', { keyword: 'k'.repeat(61) }))).toEqual(['keyword']);
    expect(errors(linked('A', { calendarSourceId: 'gone' }))).toEqual(['calendarSourceId']);
    expect(errors({ ...alternating(['A', 'B'], MONDAY), ...link })).toEqual(['contextIds']);
    expect(errors({ ...onBreak('off', MONDAY, MONDAY), ...link })).toEqual(['contextIds']);
    expect(cleanRule({ ...everyDay('A'), keyword: '  ', allDay: 'nights' })).toEqual(everyDay('A'));
    expect(cleanRule(linked('A', { keyword: '  the   Kids ' })).keyword).toBe('the Kids');
  });

  test.each([
    [true, 'its keyword in other letters, in any calendar', { keyword: 'KÍDS' }, {}],
    [false, 'another keyword', { keyword: 'kids club' }, {}],
    [false, 'no keyword', { calendarSourceId: 'family' }, {}],
    [false, 'its keyword in another calendar', { keyword: 'kids', calendarSourceId: 'work' }, {}],
    [
      false,
      'its keyword after it ends',
      { keyword: 'kids', startDate: '2027-03-01' },
      { endDate: '2027-02-28' },
    ],
    [false, 'its keyword once it has ended', { keyword: 'kids' }, { endDate: '2027-01-10' }],
    [false, 'its keyword while it is off', { keyword: 'kids' }, { enabled: false }],
  ])('counts as the same (%s) as a new link with %s', (expected, _, fresh, old) => {
    const rules = [linked('B', { ...link, ...old })];
    expect(Boolean(sameLinkAs(linked('A', fresh), rules, MONDAY))).toBe(expected);
  });

  test('says what keeps it from working', () => {
    const markOf = (given) => markLink(given[0], inputs([], given).calendars, MONDAY);
    const past = timed('', '2027-01-02 18:00', '2027-01-03 08:00');
    expect(
      [
        to('B', [overnight]),
        to('B', [past]),
        to('B', null),
        to('B', [allDay('', WEDNESDAY)]),
        to('B', [], { calendarSourceId: 'gone' }),
      ].map(markOf),
    ).toEqual([null, 'noMatch', 'unread', 'needsMeaning', 'noCalendar']);
  });
});
