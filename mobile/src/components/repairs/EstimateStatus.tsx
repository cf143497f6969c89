import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { ESTIMATE_LOOKS } from '@/lib/estimates';
import { formatMoney } from '@/lib/money';

/** Where the current estimate stands, if there is one. */
export function EstimateStatus({ repair, brief }: { repair: Repair; brief?: boolean }) {
  const { t } = useTranslation();
  if (repair.estimateMinor === null) return null;
  const state = repair.estimateDecision ?? 'unanswered';
  const { tone, icon } = ESTIMATE_LOOKS[state];
  const amount = formatMoney(repair.estimateMinor, repair.currency);
  const text = t(`estimate.state.${state}`, { amount });
  return brief ? (
    <IconLine icon={icon} color={`${tone}-text`} text={text} />
  ) : (
    <Notice role="status" tone={tone} icon={icon} title={text} />
  );
}
