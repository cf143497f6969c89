import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { useExport } from '@/hooks/useExport';

/** Exports every record, whatever the list is filtered by. Other buttons may share its row. */
export function ExportRow({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const csv = useExport();
  return (
    <>
      <ButtonRow>
        {children}
        <Button
          look="secondary"
          leadingIcon="download-outline"
          label={t('history.exportAll')}
          busy={csv.isPending}
          onPress={() =>
            csv.mutate({ path: '/records.csv', fileName: `${t('history.fileName')}.csv` })
          }
        />
      </ButtonRow>
      <FailureNotice error={csv.error} />
    </>
  );
}
