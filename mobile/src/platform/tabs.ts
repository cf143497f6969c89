export interface Tab {
  /** A newer tab has the database. */
  displaced: boolean;
  /** Takes the database from any other tab. */
  claim: () => Promise<void>;
  reclaim: () => void;
}

/** A phone runs one copy of the app. */
export const tab: Tab = {
  displaced: false,
  claim: () => Promise.resolve(),
  reclaim: () => undefined,
};
