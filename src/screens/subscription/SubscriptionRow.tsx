export const SubscriptionRow = () => null;
