import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { NeedsConnection } from '@/components/layout/NeedsConnection';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { useTryAnotherShop } from '@/hooks/booking/useTryAnotherShop';
import { useMoveRepair } from '@/hooks/repairs/useRepairChange';
import { useUnanswered } from '@/hooks/repairs/useUnanswered';
import { useIsOffline } from '@/hooks/useConnection';
import { haptics } from '@/platform/haptics';

/** The request is cancelled first, so that no device is ever expected at two shops. */
export function UnansweredNotice({ repair, now }: { repair: Repair; now: Date }) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const move = useMoveRepair(repair.id);
  const tryAnotherShop = useTryAnotherShop();
  if (!useUnanswered(repair, now)) return null;

  const shop = repair.shop.name;
  const leave = () =>
    move
      .mutateAsync({ to: 'cancelled' })
      .then(() => tryAnotherShop.mutate(repair), haptics.failure);

  return (
    <Notice
      role="status"
      tone="amber"
      icon="hourglass"
      title={t('repair.elsewhere.title')}
      text={t('repair.elsewhere.text', { shop })}
    >
      <ConfirmButton
        button={{ label: t('repair.elsewhere.action'), icon: 'arrow-forward', disabled: offline }}
        title={t('repair.elsewhere.question')}
        subtitle={t('repair.elsewhere.help', { shop })}
        keepLabel={t('repair.elsewhere.keep')}
        confirmLabel={t('repair.elsewhere.confirm')}
        request={move}
        onConfirm={leave}
      />
      <NeedsConnection text={t('repair.needsConnection')} />
    </Notice>
  );
}
