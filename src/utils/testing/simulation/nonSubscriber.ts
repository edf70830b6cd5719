// Someone who never subscribes. They open the app and heed its warnings no more often than the others
// do, and their background task never runs.
import type { Ledger } from '../../../../plugins/system-alarm/testing';
import { after } from './dates';
import { readHistory } from './history';
import type { Life } from './life';
import { WEEK_ABOUT } from './people';
import type { Habits, Person } from './person';
import { keepStoreOnTime } from './subscribers';

const FREE_HISTORY_DAYS = 7;

function firstWantedAfter({ wishes }: Life, today: string) {
  let date = after(today, 1);
  while (wishes.on(date).minutes === null) date = after(date, 1);
  return date;
}

/** An alarm that limited mode does not promise would flatter the figures, so it is a fault. */
function judgeArming(life: Life) {
  // Asking the module instead would let it repair a lost alarm.
  const armThrough = (JSON.parse(life.system.ledgerFile) as Ledger).list?.armThrough;
  if (!armThrough || armThrough > firstWantedAfter(life, life.today))
    life.fault(`limited mode armed through ${armThrough}`);
}

function habits(): Habits {
  let noon = 0;
  return {
    phone: { hasStore: true },
    async setUp(life) {
      noon = life.system.now;
      keepStoreOnTime(life, () => noon);
      await life.phone.wake();
    },
    daily(life) {
      noon = life.system.now;
      judgeArming(life);
    },
    atBedtime(life, tomorrow) {
      const { date, at } = life.reassured;
      const hasJustLooked = at === life.system.now && !life.system.refusing;
      if (hasJustLooked && life.wishes.on(tomorrow).minutes !== null && date !== tomorrow)
        life.fault('opening the app did not arm tomorrow');
    },
    /** They buy once every morning has been counted, to show that History was locked and not deleted. */
    async atEnd(life) {
      const { size } = await readHistory(life.phone);
      if (size > FREE_HISTORY_DAYS) life.fault(`limited mode showed ${size} days of History`);
      noon = life.system.now;
      await life.phone.app.subscription.shop?.subscribe('monthly');
    },
  };
}

export const NON_SUBSCRIBER: Person = { ...WEEK_ABOUT, name: 'never subscribes', habits };
