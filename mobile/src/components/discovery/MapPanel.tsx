import { View } from 'react-native';
import { ResultsMap } from './ResultsMap';

export function MapPanel({ className }: { className: string }) {
  return (
    <View className={`overflow-hidden rounded-hero border border-hairline bg-well ${className}`}>
      <ResultsMap />
    </View>
  );
}
