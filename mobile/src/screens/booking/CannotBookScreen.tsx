import { formatEmail } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useChangeUser, useClearAndSignOut } from '@/hooks/account/useAccount';
import { useSignInPurpose } from '@/hooks/account/useSignInPurpose';

/** For a visitor who submitted a booking, and then signed in to a business account. */
export function CannotBookScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const [purpose, setPurpose] = useSignInPurpose();
  const change = useChangeUser();
  const signOut = useClearAndSignOut();
  if (purpose?.kind !== 'booking') return null;

  const footer = (
    <>
      <Button label={t('signIn.otherAddress')} icon="arrow-forward" onPress={signOut} />
      {!user.shopId && (
        <Button
          look="secondary"
          label={t('profile.switchTo.customer')}
          busy={change.isPending}
          onPress={() => change.mutate({ role: 'customer' })}
        />
      )}
      <Button look="plain" label={t('cannotBook.carryOn')} onPress={() => setPurpose(null)} />
    </>
  );
  return (
    <Screen title={t('booking.title')} error={change.error} footer={footer}>
      <EmptyState
        tone="amber"
        icon="storefront-outline"
        title={t('cannotBook.title')}
        text={t('cannotBook.text', { email: formatEmail(user.email), shop: purpose.shopName })}
      />
    </Screen>
  );
}
