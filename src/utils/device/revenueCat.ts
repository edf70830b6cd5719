import { Platform } from 'react-native';
import Purchases, {
  type CustomerInfo,
  type IntroEligibility,
  type PurchasesPackage,
} from 'react-native-purchases';

import { StoreError, type StorePort } from '../subscription';
import { offerOf, replyOf, storeErrorOf } from './revenueCatMapping';
import { storeLinks } from './storeLinks';
import { storeNotices } from './datedNotices';

/** RevenueCat stamps its replies to the second, and each must carry a later time than the one before. */
const BETWEEN_REPLIES_MS = 1100;

async function configure(apiKey: string, proxyUrl?: string) {
  if (proxyUrl) await Purchases.setProxyURL(proxyUrl);
  // Its own handler logs each outage as an error.
  Purchases.setLogHandler((_level, message) => __DEV__ && console.log(`[RevenueCat] ${message}`));
  Purchases.configure({ apiKey, automaticDeviceIdentifierCollectionEnabled: false });
}

export function createRevenueCat(apiKey: string, proxyUrl?: string): StorePort {
  let configured: Promise<void> | undefined;
  let packages: PurchasesPackage[] = [];
  let lastReplyAt = -Infinity;

  /** The SDK starts with its first call, which comes after the alarm is held. */
  const call = <T>(work: () => Promise<T>) =>
    (configured ??= configure(apiKey, proxyUrl)).then(work).catch((error: unknown) => {
      throw storeErrorOf(error);
    });

  function heard(info: CustomerInfo) {
    const reply = replyOf(info);
    if (!reply) throw new StoreError('unconfirmed');
    lastReplyAt = performance.now();
    return reply;
  }

  return {
    links: storeLinks,
    notices: storeNotices,

    status: () =>
      call(async () => {
        const wait = lastReplyAt + BETWEEN_REPLIES_MS - performance.now();
        if (wait > 0) await new Promise((resolve) => setTimeout(resolve, wait));
        // A phone would answer from its cache, and fetch afterwards. The app keeps the last answer itself.
        if (Platform.OS !== 'web') await Purchases.invalidateCustomerInfoCache();
        return heard(await Purchases.getCustomerInfo());
      }),

    offers: () =>
      call(async () => {
        packages = (await Purchases.getOfferings()).current?.availablePackages ?? [];
        const eligibility = await Purchases.checkTrialOrIntroductoryPriceEligibility(
          packages.map(({ product }) => product.identifier),
        ).catch((): Record<string, IntroEligibility> => ({}));
        return packages.flatMap((each) => offerOf(each, eligibility[each.product.identifier]) ?? []);
      }),

    purchase: (offerId) =>
      call(async () => {
        const chosen = packages.find(({ identifier }) => identifier === offerId);
        if (!chosen) throw new StoreError('notOnSale');
        return heard((await Purchases.purchasePackage(chosen)).customerInfo);
      }),

    restore: () => call(async () => heard(await Purchases.restorePurchases())),

    onReply: (listener) =>
      Purchases.addCustomerInfoUpdateListener((info) => {
        const reply = replyOf(info);
        if (reply) listener(reply);
      }),
  };
}
