import { dateInZone, MINUTE_MS, type Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '@context/SessionContext';
import { Column } from '@/components/layout/Column';
import { LoadState } from '@/components/layout/LoadState';
import { Screen } from '@/components/layout/Screen';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { OwnerOnly } from '@/components/shop/OwnerOnly';
import { PeriodChips } from '@/components/shop/reports/PeriodChips';
import { ReportView } from '@/components/shop/reports/ReportView';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useReport, useReportExport } from '@/hooks/shop/useReport';
import { useIsCurrent, useIsOffline } from '@/hooks/useConnection';
import { useNow } from '@/hooks/useNow';
import { useRefresh } from '@/hooks/useRefresh';
import { useOwnShop } from '@/hooks/useShops';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { ageInSentence } from '@/lib/relativeTime';
import { periodChoiceSchema, periodOf } from '@/lib/shop/periods';

function Report({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const now = useNow();
  const today = dateInZone(now, shop.timezone);
  const [choice, setChoice] = useStoredSetting('report-period', periodChoiceSchema, 'thisMonth');
  const period = periodOf(choice, today);
  const report = useReport(shop.id, period);
  const offline = useIsOffline();
  // The server adds the figures up, so new ones hold even while the app's own lists catch up.
  const isNew = now.getTime() - Date.parse(report.data?.madeAt ?? '') < MINUTE_MS;
  const isCurrent = useIsCurrent(report) || (isNew && !offline && !report.error);
  const [refreshing, refresh] = useRefresh(report);
  const csv = useReportExport(shop.id, period);

  return (
    <ScreenFrame
      title={t('reports.title')}
      action={
        <IconButton
          icon="download-outline"
          label={t('reports.export')}
          disabled={csv.isPending}
          onPress={csv.start}
        />
      }
    >
      {csv.error && (
        <Column className="py-2">
          <FailureNotice error={csv.error} />
        </Column>
      )}
      <ScrollView refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} />}>
        <Column
          full
          className="max-w-[1040px] gap-3.5 pt-3.5"
          style={{ paddingBottom: bottom + 24 }}
        >
          <PeriodChips
            choice={choice}
            today={today}
            onChoose={(chosen) => {
              if (csv.error) csv.reset();
              setChoice(chosen);
            }}
          />
          {report.data && !isCurrent && (
            <Notice
              tone="grey"
              icon="time-outline"
              text={t('reports.saved', ageInSentence(report.data.madeAt, now))}
            >
              {report.error && (
                <Button
                  look="secondary"
                  label={t('common.tryAgain')}
                  busy={refreshing}
                  onPress={refresh}
                />
              )}
            </Notice>
          )}
          {report.data ? (
            <ReportView report={report.data} today={today} />
          ) : (
            <LoadState hero source={report} />
          )}
        </Column>
      </ScrollView>
    </ScreenFrame>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const shop = useOwnShop();
  const title = t('reports.title');
  if (useUser().shopRole !== 'owner')
    return <OwnerOnly title={title} text={t('reports.ownerOnly')} />;
  if (shop.data) return <Report shop={shop.data} />;
  return (
    <Screen title={title}>
      <LoadState hero source={shop} />
    </Screen>
  );
}
