import type { Period } from '@mendlane/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccountData } from '@context/SessionContext';
import { fetchReport, reportFilePath } from '@/api/reports';
import { useExport } from '@/hooks/useExport';
import { useSeenAnswer } from '@/hooks/useSeenAnswer';

/** It is read again whenever one of the shop's repairs changes, so it keeps up with the counter. */
export function useReport(shopId: string, period: Period) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const feedPosition = useStore(useAccountData().replica.store, ({ since }) => since);
  useEffect(() => {
    if (isFocused) void queryClient.invalidateQueries({ queryKey: ['report'] });
  }, [queryClient, isFocused, feedPosition]);

  const key = ['report', shopId, period.from, period.to];
  return useSeenAnswer(key, () => fetchReport(shopId, period));
}

export function useReportExport(shopId: string, period: Period) {
  const { t } = useTranslation();
  const { mutate, isPending, error, reset } = useExport();
  const fileName = `${t('reports.fileName', { ...period })}.csv`;
  const start = () => mutate({ path: reportFilePath(shopId, period), fileName });
  return { start, isPending, error, reset };
}
