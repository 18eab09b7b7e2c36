import { router, type Href } from 'expo-router';

export const ROUTES = {
  scan: '/',
  history: '/history',
  settings: '/settings',
  onboarding: '/onboarding',
  analyzing: '/analyzing',
  paywall: '/paywall',
  paywallAtLimit: '/paywall?reason=limit',
  result: (id: string): Href => `/scan/${id}`,
  fix: (id: string): Href => `/fix/${id}`,
} as const;

/** A page opened by its address has nothing behind it. */
export function goBack(fallback: Href = ROUTES.scan): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function goToScan(): void {
  router.dismissTo(ROUTES.scan);
}
