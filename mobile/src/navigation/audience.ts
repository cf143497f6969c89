import type { User } from '@mendlane/domain';

/** Who the app is for at the moment; each has its own navigator and links. */
export type Audience =
  | 'signedOut'
  | 'departed'
  | 'newcomer'
  | 'newBusiness'
  | 'cannotBook'
  | 'customer'
  | 'staff';

export function audienceOf(
  user: User | null,
  { justDeleted = false, isBooking = false } = {},
): Audience {
  if (!user) return justDeleted ? 'departed' : 'signedOut';
  if (!user.role || !user.name) return 'newcomer';
  if (user.role === 'staff' && isBooking) return 'cannotBook';
  return user.role === 'staff' && !user.shopId ? 'newBusiness' : user.role;
}
