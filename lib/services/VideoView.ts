/** A player with the platform's own controls. It fills its parent and starts when mounted. */
export interface VideoViewProps {
  url: string;
  /** Accessible name. */
  title: string;
  /** The file could not be downloaded or decoded. */
  onError: () => void;
}
