import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { SignOutSheet } from './SignOutSheet';

export function SignOutButton() {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Button
        look="caution"
        leadingIcon="log-out-outline"
        label={t('profile.signOut')}
        onPress={() => setConfirming(true)}
      />
      {confirming && <SignOutSheet onClose={() => setConfirming(false)} />}
    </>
  );
}
