import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAbout } from '@/hooks/useAbout';
import { useOwnShop } from '@/hooks/useShops';
import { writeTo } from '@/lib/contact';

const LOOKS = {
  pending: { tone: 'amber', icon: 'hourglass' },
  suspended: { tone: 'rose', icon: 'eye-off' },
} as const;

/** Why customers can't see the shop, and whom to ask. */
export function UnlistedNotice() {
  const { t } = useTranslation();
  const shop = useOwnShop().data;
  const about = useAbout();
  if (!shop) return null;

  const standing = shop.suspended ? 'suspended' : 'pending';
  return (
    <Notice
      {...LOOKS[standing]}
      role="status"
      title={t(`ownShop.${standing}`)}
      text={t(`ownShop.${standing}Help`)}
    >
      {about && (
        <Button
          look="secondary"
          leadingIcon="mail-outline"
          label={about.supportEmail}
          onPress={() =>
            writeTo(about.supportEmail, t('ownShop.aboutApproval', { name: shop.name }))
          }
        />
      )}
    </Notice>
  );
}
