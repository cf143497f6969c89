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
  unreachable: 'unlink-outline',
  timeout: 'hourglass-outline',
  trouble: 'warning-outline',
  updating: 'sync-outline',
} as const;

export type ConnectionCause = keyof typeof CONNECTION_ICONS;

export const describeConnection = (cause: ConnectionCause) => ({
  icon: CONNECTION_ICONS[cause],
  title: t(`failure.${cause}.title`),
});

export function describeFailure(error: unknown): Failure {
  const icon = 'alert-circle-outline';
  if (!(error instanceof ApiError)) return { icon, text: t('failure.unexpected') };

  const { kind, status = 0, fields, message } = error;
  if (kind !== 'refused') return { ...describeConnection(kind), text: t(`failure.${kind}.text`) };
  const text = translateProblem(Object.values(fields)[0] ?? message);
  return status >= 500 ? { ...describeConnection('trouble'), text } : { icon, text };
}

export const refusalOf = (error: unknown): ApiError | undefined =>
  error instanceof ApiError && error.kind === 'refused' ? error : undefined;

export { isRefusal } from '@/api/ApiError';
