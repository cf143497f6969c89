import { problemKey, readProblem } from '@mendlane/domain';
import { exists, t } from 'i18next';
import { ApiError } from '@/api/ApiError';
import type { IconName } from '@/theme/icons';

/** Words a problem. Text that is already a sentence stays as it is. */
export function translateProblem(text: string): string {
  const parts = readProblem(text);
  return parts && exists(problemKey(parts)) ? t(problemKey(parts), parts.params) : text;
}

interface Failure {
  icon: IconName;
  title?: string;
  text: string;
}

const CONNECTION_ICONS = {
  offline: 'cloud-offline-outline',
  insecure: 'shield-outline',
  timeout: 'hourglass-outline',
} as const;

export function describeFailure(error: Error): Failure {
  const icon = 'alert-circle-outline';
  if (!(error instanceof ApiError)) return { icon, text: t('failure.unexpected') };

  const { kind, fields, message } = error;
  if (kind === 'refused')
    return { icon, text: translateProblem(Object.values(fields)[0] ?? message) };
  return {
    icon: CONNECTION_ICONS[kind],
    title: t(`failure.${kind}.title`),
    text: t(`failure.${kind}.text`),
  };
}

export const refusalOf = (error: Error | null): ApiError | undefined =>
  error instanceof ApiError && error.kind === 'refused' ? error : undefined;

export { isRefusal } from '@/api/ApiError';
