import * as v from 'valibot';

export const EntitlementSchema = v.object({
  active: v.boolean(),
  trial: v.boolean(),
  willRenew: v.boolean(),
  hasBillingIssue: v.boolean(),
  expiresAt: v.nullable(v.number()),
  managementUrl: v.nullable(v.string()),
  /** When the store answered: by its own clock, and by the phone's. */
  lastCheckedAt: v.number(),
  heardAt: v.number(),
  /** Only the phone's own store has vouched for the purchase, because RevenueCat was down. */
  isVouched: v.optional(v.boolean()),
  /** When, by its own clock, the store first reported an end that is not yet believed. */
  doubtedSince: v.optional(v.number()),
});
/** The store's last word on the subscription. */
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;
