import type { User, UserChange } from '@mendlane/domain';
import { formatPhone } from '@mendlane/domain/phone';
import { t } from 'i18next';
import type { EditRules } from '@/lib/edits';

export const typedProfile = ({ name, phone }: User): UserChange => ({
  name,
  phone: phone ? formatPhone(phone) : '',
});

export const PROFILE_EDITS: EditRules<User> = {
  describe: (part, { name, phone }) =>
    part === 'phone'
      ? { label: t('profile.phone'), value: phone && formatPhone(phone) }
      : { label: t('profile.name'), value: name },
};
