import { focusManager, onlineManager } from '@tanstack/react-query';
import { connection } from '@/api/connection';
import { restoreZoneRules } from '@/offline/zoneRules';
import { hasAppShell } from '@/platform/appShell';
import { guardUnsent, isBorrowed } from '@/platform/borrowedTab';
import { crashReports } from '@/platform/crashReports';
import { isFirstLaunch } from '@/platform/firstLaunch';
import { isInForeground, watchForeground } from '@/platform/foreground';
import { watchNetwork } from '@/platform/network';
import { hasUnsent } from './borrowing';
import type { Services } from './services';

/** Restores the session, and keeps it current while the app is in front. Returns how to stop. */
export function startServices(services: Services): () => void {
  const { database, session, signOuts } = services;
  const accountData = () => session.store.getState().data;

  function catchUp() {
    void accountData()?.refresh();
    void session.refreshUser();
    signOuts.send();
  }

  async function openStorage() {
    if (isFirstLaunch()) await session.dropSaved();
    if (hasAppShell() && !isBorrowed()) void database.warmUp();
    await restoreZoneRules();
  }

  void openStorage().then(session.restore).then(session.refreshUser);
  signOuts.send();

  const stops = [
    signOuts.stop,
    guardUnsent(() => hasUnsent(services)),
    session.store.subscribe(({ user }) => crashReports.identify(user?.id ?? null)),
    connection.subscribe((state) => {
      onlineManager.setOnline(state === 'online');
      if (state !== 'online') return;
      // Some call got through, so whatever is backing off need wait no longer.
      accountData()?.skipBackoff();
      signOuts.send();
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
