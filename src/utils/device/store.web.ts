import type { StorePort } from '../subscription';
import { createPracticeStore } from '../subscription/practiceStore';
import { storeLinks } from './storeLinks';
import { storeNotices } from './datedNotices';

// The export drops the branch that is not taken, and with it the SDK. An import would keep it.
export const store: StorePort = process.env.EXPO_PUBLIC_REVENUECAT_WEB_KEY
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require('./revenueCat') as typeof import('./revenueCat')).createRevenueCat(
      process.env.EXPO_PUBLIC_REVENUECAT_WEB_KEY,
      process.env.EXPO_PUBLIC_REVENUECAT_WEB_PROXY,
    )
  : createPracticeStore(localStorage, storeNotices, storeLinks);
