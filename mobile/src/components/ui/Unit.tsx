import { Text } from './Text';

/** Trails the figure in a field. */
export function Unit({ name }: { name: string }) {
  return (
    <Text variant="caption" className="-ml-5 pr-3">
      {name}
    </Text>
  );
}
