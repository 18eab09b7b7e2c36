import { FREE_ENTITLEMENT, type Entitlement, type Plan } from '@thrift/core';
import { create } from 'zustand';
import { putEntitlement } from '@/services/api';
import type { Billing } from './billing';
import { localBilling } from './local-billing';

/** The one place that names the store. */
export const billing: Billing = localBilling;

/** As of the last check: at launch, on return to the app, and before each scan. */
export const useEntitlement = create<Entitlement>(() => FREE_ENTITLEMENT);

/** Rechecks the subscription and tells the server. Rejects if the server cannot be reached. */
export async function syncEntitlement(): Promise<void> {
  const entitlement = await billing.getEntitlement();
  useEntitlement.setState(entitlement);
  await putEntitlement(entitlement);
}

/** A purchase stands without the server, which hears of it again before the next scan. */
async function adopt(entitlement: Entitlement): Promise<Entitlement> {
  useEntitlement.setState(entitlement);
  await putEntitlement(entitlement).catch(() => undefined);
  return entitlement;
}

export function subscribe(plan: Plan): Promise<Entitlement> {
  return billing.purchase(plan).then(adopt);
}

export function restoreSubscription(): Promise<Entitlement> {
  return billing.restore().then(adopt);
}

export async function forgetEntitlement(): Promise<void> {
  await billing.forget();
  useEntitlement.setState(FREE_ENTITLEMENT);
}
