import * as z from 'zod';

export const FREE_DAILY_SCANS = 1;
export const PREMIUM_DAILY_SCANS = 30;

export const quotaSchema = z.object({
  date: z.iso.date(),
  used: z.int().nonnegative(),
  limit: z.int().nonnegative(),
});

export const planSchema = z.enum(['weekly', 'three_month']);

export const entitlementSchema = z.object({
  isPremium: z.boolean(),
  plan: planSchema.nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  inTrial: z.boolean(),
});

export const sessionSchema = z.object({ token: z.string().min(1), quota: quotaSchema });

export type Quota = z.infer<typeof quotaSchema>;
export type Plan = z.infer<typeof planSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Session = z.infer<typeof sessionSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  isPremium: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
};

export function isPremiumAt({ isPremium, expiresAt }: Entitlement, now: Date): boolean {
  return isPremium && (expiresAt === null || Date.parse(expiresAt) > now.getTime());
}

export function dailyLimit(entitlement: Entitlement, now: Date): number {
  return isPremiumAt(entitlement, now) ? PREMIUM_DAILY_SCANS : FREE_DAILY_SCANS;
}

export function utcDay(now: Date): string {
  return now.toISOString().slice(0, 10);
}

export function remainingScans({ used, limit }: Quota): number {
  return Math.max(0, limit - used);
}
