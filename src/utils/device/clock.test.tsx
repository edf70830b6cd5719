import { clock } from './clock';

test("when JavaScript's zone is stale, the phone's offset is used", () => {
  // No machine that runs this is set to UTC+13:37.
  const now = { epochMs: Date.parse('2027-02-08T00:00Z'), offsetMinutes: 817 };
  expect(clock.offsetsAround(now)(Date.parse('2027-07-15'))).toBe(817);
});

test('otherwise its clock changes are followed', () => {
  for (const day of [new Date('2027-01-15'), new Date('2027-07-15')]) {
    expect(clock.offsetsAround(clock.now())(day.getTime()) + day.getTimezoneOffset()).toBe(0);
  }
});
