import { speak } from '../language/languages';
import { earlyNotices, storeNotices } from './datedNotices';

// The phone's notification centre: it keeps what is waiting and what is shown.
jest.mock('expo-notifications', () => {
  const [waiting, shown, channels] = [new Map(), new Map(), new Map()];
  return {
    ...{ waiting, shown, channels },
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationChannelAsync: async (id, channel) => channels.set(id, channel),
    getNotificationChannelsAsync: async () => [...channels.keys()].map((id) => ({ id })),
    scheduleNotificationAsync: async (request) =>
      (request.trigger.date ? waiting : shown).set(request.identifier, request),
    cancelScheduledNotificationAsync: async (id) => waiting.delete(id),
    dismissNotificationAsync: async (id) => shown.delete(id),
  };
});
const { waiting, shown, channels } = jest.requireMock('expo-notifications');

test('one reminder waits at most, nothing sounds, and both can be withdrawn', async () => {
  for (const at of [1000, 2000])
    await storeNotices.show('subscription-ending', { title: 'Soon', body: '', at });
  await storeNotices.show('subscription-ended', { title: 'Over', body: '' });
  expect([...waiting.values(), ...shown.values()]).toMatchObject([
    {
      content: { title: 'Soon', sound: false },
      trigger: { type: 'date', date: 2000, channelId: 'subscription' },
    },
    { content: { title: 'Over', sound: false }, trigger: { channelId: 'subscription' } },
  ]);
  expect(channels.get('subscription').sound).toBeNull();
  await storeNotices.withdraw('subscription-ending');
  await storeNotices.withdraw('subscription-ended');
  expect(waiting.size + shown.size).toBe(0);
});

test('an early event is notified with sound', async () => {
  await earlyNotices.show('early', { title: 'Early', body: '', at: 1000 });
  const { content, trigger } = waiting.get('early');
  expect([content.sound, channels.get(trigger.channelId)]).toEqual([
    true,
    { name: 'Early events', importance: 6 },
  ]);
});

test('a new language renames the app’s channels that exist, and touches no other', async () => {
  channels.clear();
  channels.set('alarms', { name: 'Alarms' });
  await earlyNotices.show('early', { title: 'Soon', body: '' });
  speak(['en-XA']);
  await new Promise((resolve) => setTimeout(resolve));
  const names = [...channels.values()].map(({ name }) => name);
  speak(['en']);
  expect(names).toEqual(['Alarms', expect.stringMatching(/^Earlyö+ eventsö+$/)]);
});
