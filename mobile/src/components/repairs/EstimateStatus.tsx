import type { Repair } from '@mendlane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { formatMoney } from '@/lib/money';
import { ESTIMATE_LOOKS, estimateState } from '@/lib/repairs/estimates';

interface Props {
  repair: Repair;
  children?: ReactNode;
}

/** Where the current estimate stands, if there is one. */
export function EstimateStatus({ repair, children }: Props) {
  const { t } = useTranslation();
  if (repair.estimateMinor === null) return null;
  const state = estimateState(repair);
  const { tone, icon } = ESTIMATE_LOOKS[state];
  const amount = formatMoney(repair.estimateMinor, repair.currency);
  const text = t(`estimate.state.${state}`, { amount });
  return (
    <Notice role="status" tone={tone} icon={icon} title={text}>
      {children}
    </Notice>
  );
}
