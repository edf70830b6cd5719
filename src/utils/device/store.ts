import { Platform } from 'react-native';

import type { StorePort } from '../subscription';
import { createRevenueCat } from './revenueCat';

const apiKey = Platform.select({
  ios: process.env.EXPO_PUBLIC_REVENUECAT_IOS_KEY,
  android: process.env.EXPO_PUBLIC_REVENUECAT_ANDROID_KEY,
})?.trim();

export const store: StorePort | null = apiKey ? createRevenueCat(apiKey) : null;
