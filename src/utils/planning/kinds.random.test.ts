// Random kinds, rules, events, breaks and changes, against an oracle that works out one date at a time
// from the guide's sentences and uses nothing of the planner.
import * as fc from 'fast-check';

import { planMorning, planMornings } from './planMorning';

const FIRST = Date.UTC(2027, 2, 1) / 86_400_000;
const DAYS = 42;
const PLACES = ['A', 'B'];
const KINDS = ['h0', 'h1', 's0', 's1', 's2'];
const OFF = Infinity;

const dateOf = (day) => new Date((FIRST + day) * 86_400_000).toISOString().slice(0, 10);
const isShift = (id) => id?.startsWith('s');

const day = fc.integer({ min: -8, max: DAYS + 8 });
const time = fc.constantFrom(300, 375, 420, 480, 900, 'off');
const kindId = fc.constantFrom(...KINDS);
const few = (each, maxLength) => fc.array(each, { maxLength });
const maybe = (each) => fc.option(each, { freq: 2 });
const worlds = fc.record({
  weeks: fc.array(fc.array(time, { minLength: 7, maxLength: 7 }), { minLength: 2, maxLength: 2 }),
  wakes: fc.array(fc.dictionary(fc.constantFrom(...PLACES), fc.oneof(time, fc.constant('sunday'))), {
    minLength: 5,
    maxLength: 5,
  }),
  placesUntil: day,
  rules: few(
    fc.record({
      first: day,
      length: fc.nat(20),
      cycle: fc.array(maybe(kindId), { minLength: 1, maxLength: 9 }),
    }),
    3,
  ),
  events: few(fc.record({ day, id: kindId }), 8),
  publicDays: few(day, 6),
  gapKind: maybe(kindId),
  pause: maybe(
    fc.record({
      first: day,
      length: fc.nat(14),
      wake: time,
      keepsLater: fc.boolean(),
      overShifts: fc.boolean(),
    }),
  ),
  changes: fc.uniqueArray(
    fc.record({
      day,
      id: maybe(fc.constantFrom('none', ...KINDS)),
      place: maybe(fc.constantFrom(...PLACES)),
      own: fc.oneof(fc.constant(null), fc.constant(null), time),
    }),
    { maxLength: 8, selector: (each) => each.day },
  ),
});

const isWithin = (on, { first, length }) => on >= first && on <= first + length;

function givenKinds(world, on) {
  const fromEvents = world.events.filter((each) => each.day === on).map(({ id }) => id);
  const fromRules = world.rules
    .filter((each) => isWithin(on, each))
    .map(({ first, cycle }) => cycle[(on - first) % cycle.length]);
  const holidays = [...fromEvents, ...fromRules, world.publicDays.includes(on) && 'h0'].filter(
    (id) => id && !isShift(id),
  );
  const shifts = fromEvents.some(isShift)
    ? fromEvents.filter(isShift)
    : fromRules.filter(isShift).slice(0, 1);
  return [...shifts, ...holidays];
}

function kindsOn(world, on) {
  const chosenOn = (each) => world.changes.find((change) => change.day === each)?.id;
  if (chosenOn(on)) return chosenOn(on) === 'none' ? [] : [chosenOn(on)];
  const hasShift = (each) => givenKinds(world, each).some(isShift) || isShift(chosenOn(each));
  const toShift = (way) => [1, 2, 3, 4, 5, 6, 7].find((days) => hasShift(on + way * days)) ?? Infinity;
  const isInGap = !hasShift(on) && toShift(-1) + toShift(1) - 1 <= 7;
  return [...givenKinds(world, on), ...(isInGap && world.gapKind ? [world.gapKind] : [])];
}

function wakeAt(world, on, place) {
  const minutes = (wake) => (wake === 'off' ? OFF : wake);
  const week = world.weeks[PLACES.indexOf(place)].map(minutes);
  const ofKind = (id) => {
    const wake = world.wakes[KINDS.indexOf(id)][place];
    return wake === 'sunday' ? week[6] : minutes(wake);
  };
  const kinds = kindsOn(world, on);
  const pause = world.pause && isWithin(on, world.pause) && world.pause;
  // 1 March 2027 is a Monday.
  let wake = Math.max(week[on % 7], ...kinds.filter((id) => !isShift(id)).map((id) => ofKind(id) ?? 0));
  if (pause && wake !== OFF)
    wake = pause.keepsLater ? Math.max(wake, minutes(pause.wake)) : minutes(pause.wake);
  const shifts = pause?.overShifts ? [] : kinds.filter(isShift).map(ofKind);
  const results = shifts.map((each) => (each === undefined || (each === OFF && pause) ? wake : each));
  return results.length > 0 ? Math.min(...results) : wake;
}

function expected(world, on) {
  const change = world.changes.find((each) => each.day === on);
  const place = change?.place ?? (on <= world.placesUntil ? PLACES[Math.floor(on / 3) % 2] : null);
  const wakes = (place ? [place] : PLACES).map((each) => wakeAt(world, on, each));
  const isSettled =
    place ||
    (world.pause && isWithin(on, world.pause)) ||
    (kindsOn(world, on).length > 0 && wakes[0] === wakes[1]);
  if (change?.own === 'off') return ['off', null, null];
  const wake = change?.own ?? Math.min(...wakes);
  if (!isSettled && !change?.own) return ['ask', null, wake === OFF ? null : wake];
  return wake === OFF ? ['off', place, null] : ['alarm', place, wake];
}

function inputsOf(world) {
  const dated = ({ first, length }) => ({ startDate: dateOf(first), endDate: dateOf(first + length) });
  const rules = [
    { type: 'cycle', anchorDate: dateOf(0), contextIds: [...'AAABBB'], endDate: dateOf(world.placesUntil) },
    world.pause && { ...world.pause, type: 'dateRange', ...dated(world.pause) },
    world.gapKind && { type: 'otherwise', dayKindIds: [world.gapKind] },
    ...world.rules.map((each) => ({
      type: each.cycle.length > 1 ? 'cycle' : 'dateRange',
      anchorDate: dateOf(each.first),
      ...dated(each),
      dayKindIds: each.cycle,
    })),
    ...KINDS.map((id) => ({ id, type: 'calendar', calendarSourceId: 'work', dayKindIds: [id] })),
  ];
  const allDayMarks = (id) =>
    world.events.filter((each) => each.id === id).map((each) => [FIRST + each.day, 4]);
  return {
    contexts: PLACES.map((id, index) => ({
      id,
      defaultWake: 0,
      weekdayWake: { ...[null, ...world.weeks[index]] },
    })),
    dayKinds: KINDS.map((id, index) => ({
      id,
      sort: isShift(id) ? 'shift' : 'holiday',
      wakes: world.wakes[index],
    })),
    rules: rules
      .filter(Boolean)
      .map((each, order) => ({ id: `${order}`, order, enabled: true, contextIds: [], ...each })),
    publicHolidays: { dayKindId: 'h0', days: world.publicDays.map((each) => FIRST + each) },
    calendars: {
      sourceIds: ['work'],
      links: KINDS.map((id) => ({
        sourceId: 'work',
        ruleId: id,
        covered: [],
        days: Object.fromEntries(allDayMarks(id)),
      })),
    },
    unanswered: 'earliest',
    decisions: world.changes.flatMap(({ day: on, id, place, own }) => {
      const none = { date: dateOf(on), source: 'override', contextId: null, wakeMinutes: null };
      const wakeMinutes = own === 'off' ? null : own;
      return [
        own === 'off' && { ...none, source: 'skip' },
        (place || wakeMinutes) && { ...none, contextId: place, wakeMinutes },
        id && { ...none, dayKindId: id },
      ].filter(Boolean);
    }),
  };
}

test('every morning follows the order: own time, shift, break, holiday, usual time', () => {
  const days = Array.from({ length: DAYS }, (_, on) => on);
  const summary = ({ kind, contextId, wakeMinutes }, on) => [dateOf(on), kind, contextId, wakeMinutes];
  fc.assert(
    fc.property(worlds, (world) => {
      const [inputs, wanted] = [inputsOf(world), days.map((on) => [dateOf(on), ...expected(world, on)])];
      expect(planMornings(dateOf(0), DAYS, inputs).map(summary)).toEqual(wanted);
      expect(days.map((on) => summary(planMorning(dateOf(on), inputs), on))).toEqual(wanted);
    }),
    { seed: 43, numRuns: 400 },
  );
});
