import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconLine } from '@/components/ui/IconLine';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/money';
import { ChargeTotal } from './ChargeTotal';

/** What the shop recorded when it marked the device ready. */
export function WorkSummary({ repair }: { repair: Repair }) {
  const { t } = useTranslation();
  const { outcome, workDone, lines, totalMinor, warrantyDays, currency } = repair;
  if (!outcome && !workDone && !warrantyDays && totalMinor === null) return null;
  return (
    <Section title={t('work.outcome')}>
      <Card className="gap-2.5">
        {outcome && <Text variant="rowTitle">{t(`outcomes.${outcome}`)}</Text>}
        {workDone ? <Text selectable>{workDone}</Text> : null}
        {warrantyDays ? (
          <IconLine
            icon="shield-checkmark-outline"
            color="emerald-text"
            text={t('work.warranty.fromPickup', { days: warrantyDays })}
          />
        ) : null}
        {lines.map(({ kind, description, amountMinor }, index) => (
          <DetailRow
            key={index}
            label={`${t(`chargeKinds.${kind}`)} · ${description}`}
            value={formatMoney(amountMinor, currency)}
          />
        ))}
        {totalMinor !== null && (
          <View className="border-t border-hairline pt-2.5">
            <ChargeTotal repair={repair} label={t('work.toPay')} totalMinor={totalMinor} />
          </View>
        )}
      </Card>
    </Section>
  );
}
