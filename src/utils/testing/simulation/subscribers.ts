// People whose app has a store. Unlike the others, their background task runs: each noon.
import { DAY } from '../../planning/units';
import { replyAt } from '../../subscription/practiceAccount';
import type { Device } from '../../store/app';
import type { FakeStore } from '../fakes/FakeStore';
import type { Life } from './life';
import type { Habits, Person } from './person';

interface Story {
  name: string;
  begin(life: Life): void | Promise<void>;
  /** What happens in the store, by the day. Each story ends subscribed, so that all of History can be read. */
  turns: [day: number, turn: (store: FakeStore) => unknown][];
  /** The titles of the notifications about it. */
  told: RegExp;
}

const startTrial = (life: Life) => life.phone.app.subscription.shop?.subscribe('monthly');

const STORIES: Story[] = [
  {
    name: 'a trial that lapses',
    begin: startTrial,
    turns: [
      [2, (store) => store.cancel()],
      [40, (store) => store.subscribe()],
    ],
    told: /^Your free trial (ends on|has ended)/,
  },
  { name: 'a trial that renews', begin: startTrial, turns: [], told: /^Your free trial ends on/ },
  {
    name: 'offline for a fortnight',
    begin: ({ phone }) => (phone.store.subscribe(), phone.wake()),
    // The first month runs out meanwhile, and the SDK's cache then says that it has expired.
    turns: [
      [25, (store) => (store.connection = 'offline')],
      [39, (store) => (store.connection = 'online')],
    ],
    told: /^$/,
  },
];

/** The phone's clock may be wrong by years. The store's stays within the day that is being lived. */
export function keepStoreOnTime({ phone, system }: Life, lastNoon: () => number) {
  phone.store.realTime = () => {
    const noon = lastNoon();
    return system.now >= noon && system.now < noon + DAY ? system.now : noon;
  };
}

function habitsOf({ begin, turns, told }: Story): Habits {
  const coming = [...turns];
  let [start, noon] = [0, 0];
  /** What the store said when the app last could hear and save it. */
  let heard: { life: Life; isActive: boolean } | null = null;

  /** Under any clock, each list that the module gets must arm as the store's word allows. */
  function judgeList(armThrough: string | null) {
    if (!heard) return;
    const { store } = heard.life.phone;
    const isStillTrue = replyAt(store.account, store.realTime()).active === heard.isActive;
    if (isStillTrue && heard.isActive !== (armThrough === null))
      heard.life.fault(heard.isActive ? 'a subscriber had to arm by hand' : 'a lapsed subscription armed on');
  }

  const tamper = ({ alarm, ...device }: Device): Device => ({
    ...device,
    alarm: { ...alarm, schedule: (list) => (judgeList(list.armThrough), alarm.schedule(list)) },
  });

  async function runBackgroundTask(life: Life) {
    const { phone, system } = life;
    // Any pass brings an iPhone's weekly alarm up to date, which is not the entitlement's doing.
    await system.module.state();
    const [held] = system.pending;
    await phone.wake('background');
    const { snapshot } = phone.state;
    phone.kill();
    if (held && !system.refusing && system.pending[0]?.at !== held.at)
      life.fault('an armed alarm was lost to the entitlement');
    if (!snapshot || !life.canSave) return;

    // The store's own last answer, which no clock has touched.
    const { active: isActive = false, lastCheckedAt = 0 } = phone.store.cached ?? {};
    const isOnline = phone.store.connection === 'online';
    if (isOnline && noon - lastCheckedAt > DAY / 2) life.fault('the store was not asked');
    const { backgroundArming, calendars } = snapshot.unlocked;
    if (backgroundArming !== isActive || (isOnline && calendars !== isActive))
      life.fault(`unlocked ${JSON.stringify(snapshot.unlocked)} while the store said ${isActive}`);
    const hasLapsed = heard?.isActive && !isActive;
    if (hasLapsed && !phone.store.notified.some(({ title }) => title.endsWith('has ended')))
      life.fault('an untold lapse');
    if (!isActive) life.count('days in limited mode');
    if (!isOnline) life.count('days without the store');
    heard = { life, isActive };
  }

  return {
    phone: { hasStore: true, tamper },
    async setUp(life) {
      start = noon = life.system.now;
      keepStoreOnTime(life, () => noon);
      await begin(life);
    },
    async daily(life) {
      const { store } = life.phone;
      noon = life.system.now;
      while (coming[0] && noon - start >= coming[0][0] * DAY) coming.shift()?.[1](store);
      await runBackgroundTask(life);
      const stray = store.notified.find(({ title }) => !told.test(title));
      if (stray) life.fault(`told "${stray.title}"`);
    },
  };
}

/** This person's life three times over, each with its own dealings with the store. */
export const subscribersLike = (person: Person): Person[] =>
  STORIES.map((story) => ({ ...person, name: story.name, habits: () => habitsOf(story) }));
