import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useSignInPurpose } from '@/hooks/account/useSignInPurpose';

/** On each step of a sign-in that ends by sending a booking, so that it comes as no surprise. */
export function WaitingBookingNotice() {
  const { t } = useTranslation();
  const [purpose] = useSignInPurpose();
  if (purpose?.kind !== 'booking') return null;
  return (
    <Notice
      tone="emerald"
      icon="paper-plane-outline"
      title={t('signInFor.booking.title', { shop: purpose.shopName })}
      text={t('signInFor.booking.text')}
    />
  );
}
