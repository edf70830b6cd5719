import { notifier } from './notifier';

// The phone's notification centre: it keeps what is waiting and what is shown.
jest.mock('expo-notifications', () => {
  const [waiting, shown] = [new Map(), new Map()];
  return {
    waiting,
    shown,
    AndroidImportance: { LOW: 4, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    scheduleNotificationAsync: async (request) =>
      (request.trigger.date ? waiting : shown).set(request.identifier, request),
    getAllScheduledNotificationsAsync: async () => [...waiting.values()],
    getPresentedNotificationsAsync: async () => [...shown.values()].map((request) => ({ request })),
    cancelScheduledNotificationAsync: async (id) => waiting.delete(id),
    dismissNotificationAsync: async (id) => shown.delete(id),
  };
});

const { waiting, shown } = jest.requireMock('expo-notifications');
const reminder = (at) => ({ title: 'Tomorrow needs your answer', body: '', sound: true, at });

test("reminders are brought up to date without touching the unchanged ones or the alarm module's", async () => {
  waiting.set('alarm-warning', { identifier: 'alarm-warning' });
  await notifier.remind([reminder(1000), reminder(2000)]);
  const unchanged = waiting.get('question-2000');
  await notifier.remind([reminder(2000), reminder(3000)]);
  expect([...waiting.keys()]).toEqual(['alarm-warning', 'question-2000', 'question-3000']);
  expect(waiting.get('question-2000')).toBe(unchanged);
  expect(unchanged.trigger).toEqual({ type: 'date', date: 2000, channelId: 'questions' });
});

test("a notice replaces the one before, and dismissing leaves the alarm module's", async () => {
  shown.set('alarm-missed', { identifier: 'alarm-missed' });
  await notifier.show(reminder(0));
  await notifier.show({ title: 'Tomorrow is ready', body: '06:15 · B', sound: false });
  expect([...shown.values()].slice(1)).toMatchObject([
    { content: { sound: false }, trigger: { channelId: 'quiet' } },
  ]);
  await notifier.dismiss();
  expect([...shown.keys()]).toEqual(['alarm-missed']);
});
