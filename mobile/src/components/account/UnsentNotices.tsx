import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useUnsentItems } from '@/hooks/useOutbox';

const KINDS = ['booking', 'message'] as const;
const FATES = {
  lost: {
    says: 'unsent.lostAtSignOut',
    role: 'alert',
    tone: 'amber',
    icon: 'cloud-offline-outline',
  },
  kept: { says: 'appUpdate.kept', tone: 'emerald', icon: 'shield-checkmark-outline' },
} as const;

interface Props {
  fate: keyof typeof FATES;
  /** A booking is filled in that never reached the outbox. */
  bookingHeld?: boolean;
}

/** Counts what has not been sent, and says what becomes of it. */
export function UnsentNotices({ fate, bookingHeld = false }: Props) {
  const { t } = useTranslation();
  const unsent = useUnsentItems();
  const { says, ...look } = FATES[fate];
  return KINDS.map((kind) => {
    const held = Number(kind === 'booking' && bookingHeld);
    const count = held + unsent.filter((item) => item.kind === kind).length;
    if (count === 0) return null;
    const title = t(`unsent.${kind}s`, { count });
    return <Notice key={kind} {...look} title={title} text={t(says, { count })} />;
  });
}
