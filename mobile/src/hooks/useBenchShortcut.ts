import { useNavigation } from '@react-navigation/native';
import type { BenchFilter } from '@/lib/bench';
import { useSessionValue } from './useSessionValue';

/** Opens In progress afresh on a filter. `visit` tells one opening from the next. */
export function useBenchShortcut() {
  const navigation = useNavigation();
  const [taken, setTaken] = useSessionValue<{ filter: BenchFilter; visit: number }>('bench');
  const { filter, visit } = taken ?? { filter: 'all' as const, visit: 0 };
  const openBench = (wanted: BenchFilter) => {
    setTaken({ filter: wanted, visit: visit + 1 });
    navigation.navigate('StaffHome', { screen: 'InProgress' });
  };
  return { filter, visit, openBench };
}
