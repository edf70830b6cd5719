import type { Feature, FeatureHost } from '../outputs/feature';

export type StorePort = object;

export const subscriptionReducer = (state: null = null) => state;

export const createSubscription = (_host: FeatureHost, _port: StorePort | null): Feature => ({});
