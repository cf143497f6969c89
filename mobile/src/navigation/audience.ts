import type { User } from '@mendlane/domain';

/** Who the app is for at the moment; each has its own navigator and links. */
export type Audience = 'signedOut' | 'newcomer' | 'newBusiness' | 'customer' | 'staff';

export function audienceOf(user: User | null): Audience {
  if (!user) return 'signedOut';
  if (!user.role || !user.name) return 'newcomer';
  return user.role === 'staff' && !user.shopId ? 'newBusiness' : user.role;
}
