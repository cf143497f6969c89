import type { ReactElement } from 'react';

export interface VirtualListProps<Row> {
  data: Row[];
  keyExtractor: (row: Row) => string;
  renderItem: (info: { item: Row }) => ReactElement;
  refreshing?: boolean;
  onRefresh?: () => void;
  onEndReached?: () => void;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent: ReactElement;
  ListFooterComponent?: ReactElement;
  /** When it changes, the list goes back to its top. */
  subject?: string;
  /** One of the first rows, to bring to the foot of the view, so that what is above it stays. */
  revealedKey?: string;
}
