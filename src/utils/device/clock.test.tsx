import { clock } from './clock';

test("when JavaScript's zone is stale, instants follow the phone's offset", () => {
  // No machine that runs this is set to UTC+13:37.
  const now = { epochMs: Date.parse('2027-02-08T00:00Z'), offsetMinutes: 817 };
  expect(new Date(clock.instantOf('2027-02-08', 20 * 60, now)).toISOString()).toBe(
    '2027-02-08T06:23:00.000Z',
  );
});

test('otherwise they follow its clock changes', () => {
  const now = clock.now();
  expect(clock.instantOf('2027-01-15', 375, now)).toBe(new Date(2027, 0, 15, 6, 15).getTime());
  expect(clock.instantOf('2027-07-15', 375, now)).toBe(new Date(2027, 6, 15, 6, 15).getTime());
});
