import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { formatCount } from '@/lib/discovery/rating';
import { useTextRoom } from '@/theme/useTextRoom';

const FIRST_SHOWN = 5;

/** Counts as bars, given the largest first. */
export function Ranking({ rows }: { rows: { label: string; count: number }[] }) {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const [labelRoom, barRoom] = [useTextRoom(88), useTextRoom(150)];
  const most = rows[0]?.count;
  if (!most) return null;

  return (
    <Card className="gap-2">
      {(whole ? rows : rows.slice(0, FIRST_SHOWN)).map(({ label, count }, place) => (
        <View
          key={place}
          accessible
          role="img"
          aria-label={t('reports.figure', { label, value: formatCount(count) })}
          className="flex-row flex-wrap items-center gap-x-2"
        >
          <Text variant="note" style={labelRoom}>
            {label}
          </Text>
          <View style={barRoom} className="flex-row items-center gap-2">
            <View className="flex-1">
              <View
                className="h-[8px] min-w-[8px] rounded-full bg-brand"
                style={{ width: `${(100 * count) / most}%` }}
              />
            </View>
            <Text
              variant="strong"
              className="text-right"
              style={{ minWidth: 10 * formatCount(most).length }}
            >
              {formatCount(count)}
            </Text>
          </View>
        </View>
      ))}
      {rows.length > FIRST_SHOWN && (
        <View className="-my-2.5">
          <TextLink
            label={whole ? t('reports.showFewer') : t('reports.showAll', { number: rows.length })}
            onPress={() => setWhole(!whole)}
          />
        </View>
      )}
    </Card>
  );
}
