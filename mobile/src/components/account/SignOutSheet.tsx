import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useSignOut } from '@/hooks/account/useAccount';
import { useUnsentItems } from '@/hooks/useOutbox';

const KINDS = ['booking', 'message'] as const;

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsent = useUnsentItems();
  const warnings = KINDS.flatMap((kind) => {
    const count = unsent.filter((item) => item.kind === kind).length;
    return count > 0 ? { kind, count } : [];
  });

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
      {warnings.length > 0 &&
        warnings.map(({ kind, count }) => (
          <Notice
            key={kind}
            role="alert"
            tone="amber"
            icon="cloud-offline-outline"
            title={t(`unsent.${kind}s`, { count })}
            text={t('unsent.lostAtSignOut', { count })}
          />
        ))}
    </ConfirmSheet>
  );
}
