import { useNavigation } from '@react-navigation/native';

export function useOpenRepair(): (repairId: string) => void {
  const navigation = useNavigation();
  return (repairId) => navigation.navigate('Repair', { repairId });
}
