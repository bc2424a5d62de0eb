export interface Clock {
  getNow(): Date;
  /** Returns the device's IANA zone name. */
  getTimeZone(): string;
  /** Calls `listener` when the time or zone may have jumped. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
