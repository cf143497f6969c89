import type { ComponentProps } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@context/SessionContext';
import { audienceOf } from './audience';
import { partFor } from './loading';
import type { PartCode } from './partCode';

/** Watches for updates for as long as someone who can have repairs is signed in. */
export function LiveUpdates(props: ComponentProps<PartCode['UpdateWatcher']>) {
  const audience = audienceOf(useSession().user);
  const { code } = useStore(partFor(audience).store);
  if (!code || (audience !== 'customer' && audience !== 'staff')) return null;
  return <code.UpdateWatcher {...props} />;
}
