import type { User } from '@mendlane/domain';

/** Who the app is for at the moment; each has its own navigator and links. */
export type Audience = 'signedOut' | 'departed' | 'newcomer' | 'newBusiness' | 'customer' | 'staff';

export function audienceOf(user: User | null, justDeleted = false): Audience {
  if (!user) return justDeleted ? 'departed' : 'signedOut';
  if (!user.role || !user.name) return 'newcomer';
  return user.role === 'staff' && !user.shopId ? 'newBusiness' : user.role;
}
