export interface PushNotification {
  repairId: string;
}

/** Where a push vendor would plug in. The entry point passes one to the app; a release has none. */
export interface PushGateway {
  /** This device's token, or null if the gateway needs none. */
  register(): Promise<string | null>;
  /** Returns how to stop listening. */
  onReceive(handler: (notification: PushNotification) => void): () => void;
}
