import type { Review } from '@mendlane/domain';
import { ReplySheet } from './ReplySheet';
import { ReportSheet, WithdrawReportSheet } from './ReportSheet';

const SHEETS = { reply: ReplySheet, report: ReportSheet, withdraw: WithdrawReportSheet };

export interface ReviewResponse {
  task: keyof typeof SHEETS;
  /** As it was when the sheet opened, so that typed text outlasts the review's removal. */
  review: Review;
}

interface Props {
  response: ReviewResponse;
  current: Review | null | undefined;
  onClose: () => void;
}

export function ResponseSheet({ response, current, onClose }: Props) {
  const Sheet = SHEETS[response.task];
  return <Sheet review={current ?? response.review} onClose={onClose} />;
}
