import { useState } from 'react';
import { useSession } from '@context/SessionContext';
import { useAppBadge } from '@/hooks/updates/useAppBadge';
import { usePushGateway } from '@/hooks/updates/usePushGateway';
import { useUpdateToasts } from '@/hooks/updates/useUpdateToasts';
import { audienceOf } from '@/navigation/audience';
import type { PushGateway } from '@/platform/pushGateway';

interface Props {
  pushGateway?: PushGateway;
}

function Watcher({ pushGateway, openedAt }: Props & { openedAt: Date }) {
  useUpdateToasts(openedAt);
  useAppBadge();
  usePushGateway(pushGateway);
  return null;
}

/** Toasts, the app icon's badge and push, for as long as someone who can have repairs is signed in. */
export function LiveUpdates({ pushGateway }: Props) {
  const [openedAt] = useState(() => new Date());
  const audience = audienceOf(useSession().user);
  if (audience !== 'customer' && audience !== 'staff') return null;
  return <Watcher pushGateway={pushGateway} openedAt={openedAt} />;
}
