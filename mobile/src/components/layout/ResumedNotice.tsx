import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

/** Keeps a form's draft from being taken for what is saved. */
export function ResumedNotice() {
  const { t } = useTranslation();
  return <Notice role="status" tone="amber" icon="create-outline" text={t('drafts.resumed')} />;
}
