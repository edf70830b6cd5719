import { accessFaults, LONG_NAMES, SMALL_PHONE } from '../../utils/testing/inspect';
import { MONDAY_NIGHT, previewSuite } from '../../utils/testing/previewSuite';

const visit = previewSuite();

test('in limited mode it says what is armed and that the app needs opening, and only a tap opens the Paywall', async () => {
  const user = await visit(MONDAY_NIGHT, { ...SMALL_PHONE, limited: true });
  const [first, second] = LONG_NAMES;
  await user.reachPatterns(first, second);
  await user.tap('pattern-mostlyOnePlace', `pattern-first-${second}`, 'pattern-save');
  await user.sees('Armed', 'setup-status');
  await user.sees('Open the app each day', 'setup-arming');
  expect(await Promise.all(['setup-day', 'setup-time', 'setup-context'].map(user.text))).toEqual([
    'Tomorrow, Tuesday',
    expect.stringMatching(/6:15\s*AM/),
    second,
  ]);
  expect([await user.systemAlarm(), await user.find('paywall-close').count()]).toEqual([
    '2027-02-09T06:15Z',
    0,
  ]);
  expect(await accessFaults(user, 'setup-skip')).toEqual([]);

  await user.tap('setup-trial', 'paywall-close', 'setup-trial', 'paywall-subscribe');
  await user.sees('Mornings arm themselves', 'setup-arming');
  await user.tap('setup-skip');
  await user.sees('Armed', 'home-status');
});

test('without a pattern it says that nothing is armed, and leads to the question', async () => {
  const user = await visit();
  await user.reachPatterns();
  await user.tap('pattern-skip');
  await user.sees(/Nothing is armed yet[^]*Tuesday 9 February/, 'setup-status');
  expect(await user.find('setup-arming').count()).toBe(0);
  await user.tap('setup-skip', 'answer-B');
  await user.sees('Armed', 'home-status');
});

test('with alarms turned off it does not say Armed', async () => {
  const user = await visit();
  await user.reachPatterns();
  await user.page.evaluate('localStorage.setItem("system-alarm.permission", "denied")');
  await user.tap('pattern-mostlyOnePlace', 'pattern-first-A', 'pattern-save');
  await user.sees('Alarm not armed', 'setup-status');
  expect(await user.find('setup-time').count()).toBe(0);
});
