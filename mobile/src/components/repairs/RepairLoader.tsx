import { isClosed, type Repair, type Role } from '@mendlane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { useRepair } from '@/hooks/repairs/useRepairs';
import { useListBeside } from '@/hooks/usePane';
import type { ListName } from '@/navigation/panes';

interface Props {
  side: Role;
  children: (repair: Repair) => ReactNode;
}

/** The lists that can hold a repair, its own first. The search of In progress finds any. */
function listsOf({ status }: Repair, side: Role): ListName[] {
  if (side === 'customer') return [isClosed(status) ? 'History' : 'Repairs', 'Updates'];
  if (isClosed(status)) return ['Records', 'InProgress', 'Updates'];
  const others: ListName[] = ['InProgress', 'Stranded', 'Updates'];
  return status === 'submitted' ? ['Queue', ...others] : others;
}

function LoadedRepair({ repair, side, children }: Props & { repair: Repair }) {
  useListBeside(listsOf(repair, side));
  return children(repair);
}

/** One address serves a repair for its whole life, and for both of its sides. */
export function RepairLoader({ repairId, ...rest }: Props & { repairId: string }) {
  const { t } = useTranslation();
  const source = useRepair(repairId);
  return source.data ? (
    <LoadedRepair key={source.data.id} repair={source.data} {...rest} />
  ) : (
    <LoadingScreen title={t('repair.title')} source={source} />
  );
}
