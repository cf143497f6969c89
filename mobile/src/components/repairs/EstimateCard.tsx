import {
  asksAboutEstimate,
  estimateEvent,
  hasLapsed,
  type EstimateAnswer,
  type Repair,
} from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NeedsConnection } from '@/components/layout/NeedsConnection';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnswerEstimate } from '@/hooks/repairs/useRepairChange';
import { useIsOffline } from '@/hooks/useConnection';
import { formatMoney } from '@/lib/money';
import { isRefusal } from '@/lib/problems';
import { toastFailure, toastSuccess } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { useTextRoom } from '@/theme/useTextRoom';
import { EstimateStatus } from './EstimateStatus';

export function EstimateCard({ repair }: { repair: Repair }) {
  const { t } = useTranslation();
  const room = useTextRoom(144);
  const answer = useAnswerEstimate(repair.id);
  const offline = useIsOffline();
  // An amount, so that the question lapses if the shop changes its estimate meanwhile.
  const [declining, setDeclining] = useState<number>();
  const { estimateMinor: amountMinor, estimateDecision, status } = repair;
  if (amountMinor === null || (estimateDecision && status === 'ready')) return null;

  const amount = formatMoney(amountMinor, repair.currency);
  const event = estimateEvent(repair);
  const asked = repair.awaitingReply && asksAboutEstimate(repair);
  // A closed repair takes this card away, and its notice with it.
  const fail = (error: Error) =>
    isRefusal(error, 'repair_closed') ? toastFailure(t('estimate.tooLate')) : haptics.failure();
  const send = (decision: EstimateAnswer['decision']) =>
    answer.mutateAsync({ decision, amountMinor }).then(() => {
      setDeclining(undefined);
      toastSuccess(t('estimate.sent'));
    }, fail);

  if (estimateDecision === 'declined') {
    return (
      <EstimateStatus repair={repair}>
        <FailureNotice error={answer.error} />
        <Button
          look="secondary"
          label={t('estimate.approveAfterAll')}
          disabled={offline}
          busy={answer.isPending}
          onPress={() => send('approved')}
        />
        <Text variant="note" color="rose-text">
          {t('estimate.final')}
        </Text>
        <NeedsConnection text={t('estimate.needsConnection')} />
      </EstimateStatus>
    );
  }
  if (estimateDecision || hasLapsed(repair)) {
    const overtaken = answer.variables?.decision !== estimateDecision;
    return (
      <EstimateStatus repair={repair}>
        {overtaken && <FailureNotice error={answer.error} />}
      </EstimateStatus>
    );
  }
  return (
    <Notice
      role="status"
      tone="amber"
      icon="alert-circle"
      title={t(asked ? 'repair.infoNeeded.title' : 'estimate.title')}
    >
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text variant="note" color="amber-text" style={room}>
          {event?.note ?? t('estimate.question')}
        </Text>
        <Text variant="heading">{amount}</Text>
      </View>
      <FailureNotice error={declining === amountMinor ? null : answer.error} />
      <ButtonRow>
        <Button
          look="secondary"
          label={t('estimate.decline')}
          disabled={offline || answer.isPending}
          onPress={() => setDeclining(amountMinor)}
        />
        <Button
          label={t('estimate.approve')}
          icon="checkmark"
          disabled={offline}
          busy={answer.isPending && answer.variables.decision === 'approved'}
          onPress={() => send('approved')}
        />
      </ButtonRow>
      <Text variant="note" color="amber-text">
        {t('estimate.final')}
      </Text>
      <NeedsConnection text={t('estimate.needsConnection')} />
      {declining === amountMinor && (
        <ConfirmSheet
          destructive
          title={t('estimate.declineQuestion', { amount })}
          subtitle={t('estimate.declineHelp')}
          confirmLabel={t('estimate.decline')}
          request={answer.variables?.decision === 'declined' ? answer : undefined}
          onConfirm={() => send('declined')}
          onClose={() => setDeclining(undefined)}
        />
      )}
    </Notice>
  );
}
