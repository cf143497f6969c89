import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { tab } from '@/platform/tabs';
import { followFeedRecovery } from './feedRecovery';
import { startServices } from './lifecycle';
import { createServices } from './services';
import { ServicesContext } from './ServicesContext';
import { SessionContext } from './SessionContext';

export function DataProvider({ children }: PropsWithChildren) {
  const [services] = useState(createServices);
  const session = useStore(services.session.store);

  useEffect(() => (tab.displaced ? undefined : startServices(services)), [services]);
  useEffect(
    () => (session.data ? followFeedRecovery(session.data, services.queryClient) : undefined),
    [session.data, services],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <SessionContext value={session}>{children}</SessionContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
