export interface ListKeys {
  enabled: boolean;
  /** Whether a row opens as the arrows reach it, or waits for Enter. */
  opensOnArrival: boolean;
  /** Given while an item is open. */
  closeItem?: () => void;
}
