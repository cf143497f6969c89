import type { ReactNode } from 'react';
import { OpenMark } from '@/components/ui/openMark';
import { useListPane, useOpenId } from '@/hooks/usePane';

/** Marks its card while the repair, device or shop that it `opens` lies beside the list. */
export function ListRow({ opens, children }: { opens: string; children: ReactNode }) {
  const openId = useOpenId();
  return <OpenMark value={useListPane() && opens === openId}>{children}</OpenMark>;
}
