import { useSession } from '@context/SessionContext';
import { ROLES } from '@mendlane/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchAbout } from '@/api/about';
import { appVersion } from '@/platform/appVersion';

const RECHECK_MS = 60_000;
const aboutQuery = { queryKey: ['about'], queryFn: fetchAbout };

/** What the server says of itself, once that is known. */
export const useAbout = () => useQuery({ ...aboutQuery, staleTime: Infinity }).data;

const sortable = (version: string) => version.replace(/\d+/g, (part) => part.padStart(9, '0'));

/** Keeps asking, since the server may be upgraded while the app is open. */
export function useMustUpdate(): boolean {
  const oldest = useQuery({ ...aboutQuery, staleTime: 0, refetchInterval: RECHECK_MS }).data
    ?.oldestAppVersion;
  const role = useSession().user?.role;
  // This app has no screens for a role that was added after it.
  if (role && !ROLES.includes(role)) return true;
  return Boolean(oldest && appVersion && sortable(appVersion) < sortable(oldest));
}
