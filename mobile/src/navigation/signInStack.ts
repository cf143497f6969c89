import type { SignInPurpose } from '@/offline/signInPurpose';

export const isSignInStep = (name?: string): boolean => name === 'Email' || name === 'Code';

/** The screens that a sign-in lies over, and that a customer comes back to. */
export function routesBeneath(purpose: SignInPurpose) {
  const home = { name: 'CustomerHome' };
  if (purpose?.kind !== 'booking') return [home];
  const params = { shopId: purpose.shopId };
  return [home, { name: 'ShopDetail', params }, { name: 'BookReview', params }];
}

/** After a restart, Back still leads to the address, and then to the booking. */
export const signInStack = (step: string | undefined, purpose: SignInPurpose) => ({
  routes: [
    ...routesBeneath(purpose),
    { name: 'Email' },
    ...(step === 'Code' ? [{ name: step }] : []),
  ],
});
