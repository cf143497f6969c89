import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useSignOut } from '@/hooks/account/useAccount';
import { useStoredBookingDraft } from '@/hooks/booking/useBookingDraft';
import { UnsentNotices } from './UnsentNotices';

/** `quiet` is for a screen where it is only the way to another account. */
export function SignOutButton({ quiet }: { quiet?: boolean }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { draft } = useStoredBookingDraft('plain');
  return (
    <ConfirmButton
      button={{
        label: t('profile.signOut'),
        leadingIcon: 'log-out-outline',
        look: quiet ? 'plain' : 'caution',
      }}
      destructive
      title={t('profile.signOutQuestion')}
      subtitle={t('profile.signOutHelp')}
      confirmLabel={t('profile.signOut')}
      request={{ isPending: signOut.isPending }}
      onConfirm={() => signOut.mutate()}
    >
      <UnsentNotices fate="lost" bookingHeld={Boolean(draft.issue)} />
    </ConfirmButton>
  );
}
