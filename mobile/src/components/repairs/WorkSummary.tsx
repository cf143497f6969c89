import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { describeServices } from '@/lib/repairs/services';

/** What the shop recorded when it marked the device ready. */
export function WorkSummary({ repair }: { repair: Repair }) {
  const { t } = useTranslation();
  const { outcome, workDone, summary, warrantyDays, warrantyMonths } = repair;
  const services = describeServices(repair);
  const count = warrantyMonths ?? warrantyDays;
  if (!outcome && !services && !workDone && !summary && !count) return null;
  return (
    <Section title={t('work.outcome')}>
      <Card className="gap-2.5">
        {outcome || services ? (
          <View>
            {outcome && <Text variant="rowTitle">{t(`outcomes.${outcome}`)}</Text>}
            {services ? <Text variant="meta">{services}</Text> : null}
          </View>
        ) : null}
        {workDone ? <Text selectable>{workDone}</Text> : null}
        {summary ? (
          <View accessible className="gap-0.5">
            <Text variant="meta">{t('bill.summary')}</Text>
            <Text selectable>{summary}</Text>
          </View>
        ) : null}
        {count ? (
          <IconLine
            icon="shield-checkmark-outline"
            color="emerald-text"
            text={t(`work.warranty.fromPickup.${warrantyMonths ? 'months' : 'days'}`, { count })}
          />
        ) : null}
      </Card>
    </Section>
  );
}
