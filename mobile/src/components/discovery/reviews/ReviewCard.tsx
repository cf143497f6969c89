import { dotted, type PublicReview } from '@mendlane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';
import { Stars } from './Stars';

interface Props {
  review: PublicReview;
  /** Cuts long texts short, where the whole list is a tap away. */
  lines?: number;
  /** Beside the writer's name. */
  mark?: ReactNode;
  children?: ReactNode;
}

export function ReviewCard({ review, lines, mark, children }: Props) {
  const { t } = useTranslation();
  const { stars, firstName, body, reply, deviceKind, service, month, edited } = review;
  const facts = [
    t(`deviceKinds.${deviceKind}`),
    service && service !== 'other' && t(`services.${service}`),
    formatDate(`${month}-01`, 'month'),
    edited && t('reviews.edited'),
  ];
  return (
    <Card className="gap-2.5">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Stars count={stars} />
          <Text variant="rowTitle" numberOfLines={1} className="shrink">
            {firstName || t('reviews.unnamed')}
          </Text>
          {mark}
        </View>
        <Text variant="meta">{dotted(...facts)}</Text>
      </View>
      {body ? (
        <Text selectable numberOfLines={lines}>
          {body}
        </Text>
      ) : null}
      {reply ? (
        <View className="gap-0.5 rounded-control bg-well px-3 py-2.5">
          <Text variant="meta" weight="bold" color="ink">
            {t('reviews.reply')}
          </Text>
          <Text selectable variant="note" numberOfLines={lines}>
            {reply}
          </Text>
        </View>
      ) : null}
      {children}
    </Card>
  );
}
