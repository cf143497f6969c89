import { useSession } from '@context/SessionContext';
import { useFollowTeam } from '@/hooks/team/useFollowTeam';
import { useAppBadge } from '@/hooks/updates/useAppBadge';
import { usePushGateway } from '@/hooks/updates/usePushGateway';
import { useUpdateToasts } from '@/hooks/updates/useUpdateToasts';
import { audienceOf } from '@/navigation/audience';
import type { PushGateway } from '@/platform/pushGateway';

interface Props {
  pushGateway?: PushGateway;
  openedAt: Date;
}

function Watcher({ pushGateway, openedAt }: Props) {
  useUpdateToasts(openedAt);
  useAppBadge();
  useFollowTeam();
  usePushGateway(pushGateway);
  return null;
}

/** Toasts, the app icon's badge and push, for as long as someone who can have repairs is signed in. */
export function LiveUpdates(props: Props) {
  const audience = audienceOf(useSession().user);
  if (audience !== 'customer' && audience !== 'staff') return null;
  return <Watcher {...props} />;
}
