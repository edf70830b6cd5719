import { accessFaults, LONG_NAMES, SMALL_PHONE } from '../../utils/testing/inspect';
import { MONDAY_NIGHT, previewSuite } from '../../utils/testing/previewSuite';

const visit = previewSuite();
const shows = (user, words) => user.page.getByLabel(`The watch shows: ${words}`).waitFor();

test('the drawing follows the real message: an alarm, the morning after it, and a question', async () => {
  const user = await visit('2027-02-10T22:00:00Z');
  await user.setUpWeekdays();
  await user.tap('house-A', 'home-settings', 'settings-watch');
  await shows(user, 'Tomorrow, 07:00, A');
  await user.sees('No watch can be paired here');
  await user.waitUntil('2027-02-11T12:00:00Z');
  await shows(user, 'Tomorrow, 06:15, B');
  await user.waitUntil('2027-02-12T12:00:00Z');
  await shows(user, 'Open phone to confirm');
});

test('the screen is accessible on the smallest phone', async () => {
  const user = await visit(MONDAY_NIGHT, SMALL_PHONE);
  await user.setUpWeekdays(LONG_NAMES[0], LONG_NAMES[1]);
  await user.tap('home-settings', 'settings-watch');
  expect(await accessFaults(user, 'watch-face')).toEqual([]);
});
