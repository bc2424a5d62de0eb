export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline()` changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
