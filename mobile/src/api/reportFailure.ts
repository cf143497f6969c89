import { isCancel } from 'axios';
import { crashReports } from '@/platform/crashReports';
import type { FailureArea } from '@/platform/crashTypes';
import { ApiError } from './ApiError';

/** A lost connection or a refusal is no fault of the app. An answer that it cannot read has a cause. */
const isOrdinary = (error: unknown) =>
  isCancel(error) || (error instanceof ApiError && !error.cause);

export function reportFailure(area: FailureArea, error: unknown): void {
  if (!isOrdinary(error)) crashReports.record(area, error);
}
