import { useServices } from '@context/ServicesContext';
import type { User } from '@mendlane/domain';
import { changeUser, fetchUser } from '@/api/account';
import { useSaveEdit, type SaveHandlers } from '@/hooks/useSaveEdit';
import { PROFILE_EDITS } from '@/lib/account/profileForm';
import { region } from '@/platform/region';

export function useSaveProfile(handlers: SaveHandlers<User>) {
  const { session } = useServices();
  const keep = (user: User) => session.setUser(user).then(() => user);
  return useSaveEdit({
    rules: PROFILE_EDITS,
    send: ({ name, phone, expected }) =>
      changeUser({ name, phone, expected, country: region.country }).then(keep),
    read: () => fetchUser().then(keep),
    ...handlers,
  });
}
