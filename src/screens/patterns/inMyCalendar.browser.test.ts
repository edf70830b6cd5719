import { icsEvent, icsFile, pickFile, setOnline } from '../../utils/testing/fakes/calendarFiles';
import { accessFaults, SMALL_PHONE } from '../../utils/testing/inspect';
import { previewSuite } from '../../utils/testing/previewSuite';

const visit = previewSuite();
const FAMILY = icsFile([
  icsEvent('Kids', '2027-02-08 18:00', '2027-02-09 08:00'),
  icsEvent('Dentist', '2027-02-10 09:00', '2027-02-10 10:00'),
  icsEvent('KIDS weekend', '2027-02-12', '2027-02-15'),
]);

test.each([
  ['a subscriber', false],
  ['someone in limited mode', true],
])('%s whose nights are in a calendar gets to Armed without a rule type', async (_who, limited) => {
  const user = await visit('2027-02-08T14:00:00Z', { ...SMALL_PHONE, limited });
  await setOnline(user, true);
  await user.reachPatterns();
  await user.tap('pattern-inMyCalendar', 'pattern-first-A');
  await user.find('rule-keyword').fill('kids');
  await user.tap('pattern-save');
  await user.sees('Connect the calendar that has your nights.');

  await user.tap('rule-connect', ...(limited ? ['paywall-subscribe'] : []));
  await pickFile(user, FAMILY);
  await user.tap('calendar-link');
  await user.sees('Your next one is Fri 12 – Sun 14 Feb.');
  await user.tap('pattern-save');
  await user.sees('Choose what an all-day event means.');
  await user.tap('rule-allday-handovers');
  await user.page.getByRole('radio', { name: 'Earliest time' }).click();
  expect((await user.previewed()).slice(0, 8)).toBe('BAAABBAA');
  expect(await user.find(/^rule-type-/).count()).toBe(0);
  expect(await accessFaults(user, 'pattern-save')).toEqual([]);
  await user.tap('pattern-save');
  await user.sees('Armed', 'setup-status');
  expect(await user.systemAlarm()).toBe('2027-02-09T06:15Z');

  await user.tap('setup-skip', 'home-rules', 'schedule-pattern');
  expect(await user.find('rule-keyword').inputValue()).toBe('kids');
  await user.tap('rule-allday-nights', 'pattern-save', 'rules-done');
  expect(await user.placesIn(/^day-/)).toBe('BAAABBB');
});
