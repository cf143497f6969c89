import type { ShopReport } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BelowFold } from '@/components/ui/BelowFold';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useTextRoom } from '@/theme/useTextRoom';
import { MoneyFigures } from './MoneyFigures';
import { Ranking } from './Ranking';
import { RepairFigures } from './RepairFigures';
import { ReportHero } from './ReportHero';
import { Takings } from './Takings';

function Rankings({ report: { services, kinds, technicians } }: { report: ShopReport }) {
  const { t } = useTranslation();
  return (
    <>
      {kinds.length > 0 && (
        <Section title={t('reports.mostRepaired')}>
          <Ranking
            rows={services.map(({ service, count }) => ({
              label: t(`services.${service}`),
              count,
            }))}
          />
          <Ranking
            rows={kinds.map(({ kind, count }) => ({ label: t(`deviceKinds.${kind}`), count }))}
          />
        </Section>
      )}
      {technicians.length > 0 && (
        <Section title={t('reports.technicians')}>
          <Ranking
            rows={technicians.map(({ name, count }) => ({
              label: name || t('assignee.former'),
              count,
            }))}
          />
        </Section>
      )}
    </>
  );
}

/** Two columns where they fit. Money is shown in one currency at a time. */
export function ReportView({ report, today }: { report: ShopReport; today: string }) {
  const { t } = useTranslation();
  const column = useTextRoom(340);
  const [chosen, setChosen] = useState<string>();
  const money = report.money.find(({ currency }) => currency === chosen) ?? report.money[0];
  if (!money) return null;

  const moneyBefore = report.previous.money.find(({ currency }) => currency === money.currency);
  const shown = { report, money, moneyBefore, today };
  if (report.online + report.walkIns + money.methods.length + report.dueOnReady.length === 0) {
    return (
      <>
        <ReportHero {...shown} />
        <EmptyState
          icon="bar-chart-outline"
          title={t('reports.empty')}
          text={t('reports.emptyHelp')}
        />
      </>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-3.5">
      <View style={column} className="gap-3.5">
        {report.money.length > 1 && (
          <Notice icon="cash-outline" text={t('reports.currencies')}>
            <ChipWrap className="-my-1">
              {report.money.map(({ currency }) => (
                <Chip
                  key={currency}
                  label={currency}
                  selected={currency === money.currency}
                  onPress={() => setChosen(currency)}
                />
              ))}
            </ChipWrap>
          </Notice>
        )}
        <ReportHero {...shown} />
        <Takings {...shown} />
        <BelowFold>
          <Rankings report={report} />
        </BelowFold>
      </View>
      <View style={column} className="gap-3.5">
        <BelowFold>
          <RepairFigures {...shown} />
          <MoneyFigures {...shown} />
        </BelowFold>
      </View>
    </View>
  );
}
