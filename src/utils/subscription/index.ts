export * from './port';
export { type Outcome, subscriptionReducer, type SubscriptionState } from './state';
export { createSubscription, type Shop } from './subscription';
