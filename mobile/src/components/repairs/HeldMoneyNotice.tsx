import type { Repair, Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { formatMoney } from '@/lib/money';

/** No refund can be noted once a repair is called off. */
export function HeldMoneyNotice({ repair, side }: { repair: Repair; side: Role }) {
  const { t } = useTranslation();
  if (repair.paidMinor === 0) return null;
  const amount = formatMoney(repair.paidMinor, repair.currency);
  return <Notice tone="amber" icon="cash-outline" text={t(`bill.heldMoney.${side}`, { amount })} />;
}
