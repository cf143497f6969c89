import { useUser } from '@context/SessionContext';
import { isAtRepairLimit, type Repair } from '@mendlane/domain';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { useShopContact } from './useShopContact';

export type ClaimObstacle = 'closed' | 'unlisted' | 'suspended' | 'atLimit';

/** Why a claim on this record's warranty cannot be made as a booking, if so. */
export function useClaimObstacle(record: Repair): ClaimObstacle | null {
  const standing = useShopContact(record.id)?.standing ?? 'listed';
  const { suspensionReason } = useUser();
  const active = useRepairs().data ?? [];
  if (record.otherSideGone || standing === 'closed') return 'closed';
  if (standing !== 'listed') return 'unlisted';
  if (suspensionReason) return 'suspended';
  return isAtRepairLimit(active) ? 'atLimit' : null;
}
