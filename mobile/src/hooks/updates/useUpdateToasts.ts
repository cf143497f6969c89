import { useAccountData } from '@context/SessionContext';
import { StackActions } from '@react-navigation/native';
import type { Role, Update } from '@mendlane/domain';
import { t } from 'i18next';
import { useEffect } from 'react';
import { hideToast, toastNews } from '@/lib/toast';
import { describeUpdate, subjectOf } from '@/lib/updates/describeUpdate';
import { arrivals } from '@/lib/updates/updates';
import { frontScreen, navigationRef } from '@/navigation/frontScreen';
import { useSide } from './useUpdates';

function announce(news: Update[], side: Role): void {
  const [latest] = news;
  if (!latest) return;
  const repairId = latest.repair.id;
  if (news.every(({ repair }) => repair.id === repairId)) {
    toastNews(describeUpdate(latest).title, subjectOf(latest, side), () =>
      navigationRef.dispatch(StackActions.push('Repair', { repairId })),
    );
  } else {
    toastNews(t('updates.arrived', { count: news.length }), t('updates.seeAll'), () =>
      navigationRef.navigate('Updates'),
    );
  }
}

/** Announces what arrives once the app, opened at `openedAt`, has caught up. */
export function useUpdateToasts(openedAt: Date): void {
  const side = useSide();
  const { store } = useAccountData().replica;

  useEffect(
    () =>
      store.subscribe((after, before) => {
        if (before.syncedAt === null || before.syncedAt < openedAt) return;
        const { name, repairId } = frontScreen.getState();
        if (name === 'Updates') return;
        const news = arrivals(before, after, side).filter(({ repair }) => repair.id !== repairId);
        announce(news, side);
      }),
    [store, side, openedAt],
  );
  useEffect(() => hideToast, []);
}
