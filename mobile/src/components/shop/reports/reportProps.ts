import type { ReportMoney, ShopReport } from '@mendlane/domain';

export interface ReportProps {
  report: ShopReport;
  /** The currency on show, in the period and in the one before. */
  money: ReportMoney;
  moneyBefore?: ReportMoney;
  today: string;
}
