import type { Entitlement, Plan } from '@thrift/core';

export interface PlanOffer {
  plan: Plan;
  /** Formatted for the shopper, as a store would give it. */
  price: string;
  renewalPeriod: { unit: 'week' | 'month'; count: number };
  /** Null where the plan has no trial, or this shopper has had theirs. */
  trialDays: number | null;
}

/** All that the app needs from a store. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Drops what this device keeps. The subscription itself stands, and `restore` brings it back. */
  forget(): Promise<void>;
  manageUrl(): string;
}
