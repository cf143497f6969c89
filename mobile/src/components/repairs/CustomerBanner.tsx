import { asksAboutEstimate, questionEvent, type Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { unansweredEstimate } from '@/lib/repairs/estimates';
import { BalanceRow } from './BillRows';

/** What the customer has to do now, when there is something. */
export function CustomerBanner({ repair, onReply }: { repair: Repair; onReply: () => void }) {
  const { t } = useTranslation();
  if (repair.otherSideGone) {
    return (
      <Notice
        role="status"
        tone="amber"
        icon="storefront-outline"
        title={t('repair.shopClosed.title')}
        text={t('repair.shopClosed.text', { code: repair.pickupCode })}
      />
    );
  }
  if (repair.status === 'ready') {
    return (
      <Notice
        role="status"
        tone="emerald"
        icon="bag-check"
        title={t('repair.ready.title')}
        text={t('repair.ready.text')}
      >
        <View className="items-center rounded-control bg-card py-2.5">
          <Text selectable variant="display">
            {repair.pickupCode?.split('').join(' ')}
          </Text>
        </View>
        <BalanceRow repair={repair} when="open" />
      </Notice>
    );
  }
  if (repair.status !== 'info_needed') return null;
  if (!repair.awaitingReply) {
    return (
      <Notice
        role="status"
        tone="amber"
        icon="checkmark-circle"
        title={t('repair.infoNeeded.answered')}
        text={t('repair.infoNeeded.answeredText')}
      />
    );
  }
  // A question that came with a price is asked by the estimate's own card.
  if (unansweredEstimate(repair) !== null && asksAboutEstimate(repair)) return null;
  return (
    <Notice
      role="status"
      tone="amber"
      icon="alert-circle"
      title={t('repair.infoNeeded.title')}
      text={questionEvent(repair)?.note ?? undefined}
    >
      <Button label={t('repair.infoNeeded.reply')} icon="arrow-undo" onPress={onReply} />
    </Notice>
  );
}
