import { focusManager, onlineManager } from '@tanstack/react-query';
import { connection } from '@/api/connection';
import { restoreZoneRules } from '@/offline/zoneRules';
import { keepAppShell } from '@/platform/appShell';
import { crashReports } from '@/platform/crashReports';
import { isFirstLaunch } from '@/platform/firstLaunch';
import { isInForeground, watchForeground } from '@/platform/foreground';
import { watchNetwork } from '@/platform/network';
import type { Services } from './services';

/** Restores the session, and keeps it current while the app is in front. Returns how to stop. */
export function startServices({ database, session }: Services): () => void {
  const accountData = () => session.store.getState().data;

  function catchUp() {
    void accountData()?.refresh();
    void session.refreshUser();
  }

  async function openStorage() {
    if (isFirstLaunch()) await session.dropSaved();
    database.warmUp();
    await restoreZoneRules();
  }

  keepAppShell();
  void openStorage().then(session.restore).then(session.refreshUser);

  const stops = [
    session.store.subscribe(({ user }) => crashReports.identify(user?.id ?? null)),
    connection.subscribe((state) => {
      onlineManager.setOnline(state === 'online');
      // Some call got through, so a feed that is backing off need wait no longer.
      if (state === 'online') accountData()?.skipBackoff();
    }),
    watchForeground((inForeground) => {
      focusManager.setFocused(inForeground);
      if (inForeground) catchUp();
      else accountData()?.pause();
    }),
    watchNetwork((connected) => {
      if (!connected) connection.setState('offline');
      else if (connection.getState() === 'offline') connection.setState('online');
      // A call held on the network that was left would hang until it timed out.
      if (connected && isInForeground()) catchUp();
    }),
  ];

  return () => {
    stops.forEach((stop) => stop());
    // Android can destroy the app's view and keep its JavaScript, where an outbox would send on.
    session.close();
  };
}
