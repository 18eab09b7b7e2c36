import { FREE_DAILY_SCANS, PREMIUM_DAILY_SCANS, type Entitlement, type Plan } from '@thrift/core';
import { format } from 'date-fns/format';
import type { PlanOffer } from './billing';

export const PLAN_LABELS: Record<Plan, string> = { weekly: 'Weekly', three_month: '3 months' };

export function renewalLine({ renewalPeriod: { unit, count } }: PlanOffer): string {
  return count === 1 ? `every ${unit}` : `every ${count} ${unit}s`;
}

export function trialLine({ trialDays }: PlanOffer): string {
  return trialDays === null ? 'No free trial' : `${trialDays}-day free trial for new subscribers`;
}

export function termsLine(offer: PlanOffer): string {
  const trial = offer.trialDays === null ? '' : `${offer.trialDays} days free, then `;
  return `${trial}${offer.price} ${renewalLine(offer)}`;
}

export function statusOf({ isPremium, plan, expiresAt, inTrial }: Entitlement): {
  title: string;
  detail: string;
} {
  if (!isPremium) return { title: 'Free plan', detail: `${FREE_DAILY_SCANS} scan a day` };
  const until = expiresAt === null ? '' : ` until ${format(expiresAt, 'MMM d, yyyy')}`;
  return {
    title: ['Premium', inTrial ? 'Free trial' : plan && PLAN_LABELS[plan]].filter(Boolean).join(' · '),
    detail: `${PREMIUM_DAILY_SCANS} scans a day${until}`,
  };
}
