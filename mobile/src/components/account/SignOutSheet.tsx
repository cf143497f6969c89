import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSignOut } from '@/hooks/account/useAccount';
import { UnsentNotices } from './UnsentNotices';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      destructive
      title={t('profile.signOutQuestion')}
      subtitle={t('profile.signOutHelp')}
      confirmLabel={t('profile.signOut')}
      busy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    >
      <UnsentNotices fate="lost" />
    </ConfirmSheet>
  );
}
