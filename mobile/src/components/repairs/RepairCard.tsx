import type { Repair } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { Text } from '@/components/ui/Text';
import { useIsInPane } from '@/hooks/usePane';
import { ageInSentence } from '@/lib/relativeTime';
import { unansweredEstimate } from '@/lib/repairs/estimates';
import { describeParts } from '@/lib/repairs/parts';
import { describeReadyBy } from '@/lib/repairs/readyBy';
import { needsAnswer } from '@/lib/repairs/repairGroups';
import { STAGES, STATUS_LOOKS } from '@/lib/repairs/repairStages';
import { dropOffTrouble } from '@/lib/repairs/visit';
import { formatDropOff } from '@/lib/shopTime';
import { RepairHeadline, type RepairCardProps } from './RepairHeadline';
import { RepairRow } from './RepairRow';

function whatIsNext(repair: Repair, now: Date, t: TFunction): string | null {
  if (repair.otherSideGone) return t('repair.shopClosed.title');
  if (dropOffTrouble(repair, now)) return t('visit.newTime');
  if (unansweredEstimate(repair) !== null) return t('estimate.review');
  if (repair.awaitingReply) return t('repairs.answer');
  if (repair.status === 'submitted') return t('repairs.awaitingShop');
  if (repair.status === 'accepted') return formatDropOff(repair);
  if (repair.status === 'ready') return t('repairs.pickupCode', { code: repair.pickupCode });
  return describeParts(repair, now)?.brief ?? describeReadyBy(repair, now);
}

interface Props extends RepairCardProps {
  unanswered?: boolean;
}

export function RepairCard({ repair, now, unanswered = false, onPress }: Props) {
  const { t } = useTranslation();
  const { tone, stage } = STATUS_LOOKS[repair.status];
  const needsYou = needsAnswer(repair) || dropOffTrouble(repair, now) !== null;
  const next = unanswered ? t('repair.elsewhere.action') : whatIsNext(repair, now, t);
  if (useIsInPane()) {
    return (
      <RepairRow
        repair={repair}
        subtitle={next ?? repair.shop.name}
        tone={needsYou ? 'amber' : tone}
        onPress={onPress}
      />
    );
  }
  return (
    <Card onPress={onPress} highlighted={needsYou} className="gap-3">
      <RepairHeadline repair={repair} subtitle={repair.shop.name} tone={tone} />
      {stage > 1 ? (
        <ProgressSegments filled={stage} total={STAGES.length} color={`${tone}-dot`} />
      ) : (
        <View className="h-px bg-hairline" />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="meta">{t('repairs.updated', ageInSentence(repair.updatedAt, now))}</Text>
        <Text variant="strong" color={unanswered || needsYou ? 'link' : 'ink'}>
          {next}
        </Text>
      </View>
    </Card>
  );
}
