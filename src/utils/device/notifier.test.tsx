import { notifier } from './notifier';

// The phone's notification centre: it keeps what is waiting, what is shown and the last press.
jest.mock('expo-notifications', () => {
  const waiting = new Map(
    ['question-1000', 'alarm-evening-2027-02-09'].map((id) => [id, { identifier: id }]),
  );
  const shown = new Map();
  const presses = { last: null, listener: null };
  return {
    waiting,
    shown,
    presses,
    AndroidImportance: { LOW: 4 },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    deleteNotificationChannelAsync: async () => {},
    scheduleNotificationAsync: async (request) => shown.set(request.identifier, request),
    getAllScheduledNotificationsAsync: async () => [...waiting.values()],
    cancelScheduledNotificationAsync: async (id) => waiting.delete(id),
    dismissNotificationAsync: async (id) => shown.delete(id),
    getLastNotificationResponse: () => presses.last,
    clearLastNotificationResponse: () => (presses.last = null),
    addNotificationResponseReceivedListener: (listener) => (presses.listener = listener),
  };
});

const { waiting, shown, presses } = jest.requireMock('expo-notifications');
const press = (actionIdentifier, identifier) => ({
  actionIdentifier,
  notification: { request: { identifier } },
});

test("the first release's waiting questions are removed, and the alarm module's stay", () => {
  expect([...waiting.keys()]).toEqual(['alarm-evening-2027-02-09']);
});

test("a notice replaces the one before, and dismissing leaves the alarm module's", async () => {
  shown.set('alarm-missed', { identifier: 'alarm-missed' });
  await notifier.show({ title: 'Tomorrow is ready', body: '07:00 · A' });
  await notifier.show({ title: 'Tomorrow is ready', body: '06:15 · B' });
  expect([...shown.values()].slice(1)).toMatchObject([
    { content: { body: '06:15 · B', sound: false }, trigger: { channelId: 'quiet' } },
  ]);
  await notifier.dismiss();
  expect([...shown.keys()]).toEqual(['alarm-missed']);
});

test('the press that launched the app is handed on once, as are later ones, but no plain tap', () => {
  const listener = jest.fn();
  presses.last = press('alarm-answer-flat', 'alarm-evening-2027-02-09');
  notifier.onAnswer(listener);
  notifier.onAnswer(listener);
  presses.listener(press('expo.modules.notifications.actions.DEFAULT', 'alarm-evening-2027-02-10'));
  presses.listener(press('alarm-answer-kids', 'alarm-evening-2027-02-10'));
  presses.listener(press('alarm-answer-arm', 'alarm-evening-2027-02-11-reminder'));
  expect(listener.mock.calls.flat()).toEqual([
    { date: '2027-02-09', contextId: 'flat' },
    { date: '2027-02-10', contextId: 'kids' },
    { date: '2027-02-11', contextId: null },
  ]);
});
