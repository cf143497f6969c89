import { useFollowTeam } from '@/hooks/team/useFollowTeam';
import { useAppBadge } from '@/hooks/updates/useAppBadge';
import { usePushGateway } from '@/hooks/updates/usePushGateway';
import { useUpdateToasts } from '@/hooks/updates/useUpdateToasts';
import type { PushGateway } from '@/platform/pushGateway';

interface Props {
  pushGateway?: PushGateway;
  openedAt: Date;
}

/** Toasts, the app icon's badge and push. */
export function UpdateWatcher({ pushGateway, openedAt }: Props) {
  useUpdateToasts(openedAt);
  useAppBadge();
  useFollowTeam();
  usePushGateway(pushGateway);
  return null;
}
