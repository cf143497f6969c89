import type { ReactElement } from 'react';

/** Drawn past the edge of the view, so that a scroll or the Tab key always has somewhere to go. */
export const ROWS_AHEAD = 4;

export interface VirtualListProps<Row> {
  data: Row[];
  keyExtractor: (row: Row) => string;
  renderItem: (info: { item: Row }) => ReactElement;
  /** A guess, for rows that are not yet drawn. */
  rowHeight: number;
  /** On a phone, keeps the row that is being typed in clear of the keyboard and a footer. */
  holdsFields?: boolean;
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
  /** The row whose item has opened beside the list. It is scrolled to, once, if out of view. */
  openKey?: string;
}
