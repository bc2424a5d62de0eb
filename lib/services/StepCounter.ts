import type { PermissionStatus } from './PermissionStatus';

/** The phone's own step history, which it records while the app is closed. */
export interface StepCounter {
  /** The member-facing name of the data source, for example `Health Connect`. */
  sourceName: string;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the steps from `start` (inclusive) to `end` (exclusive). It needs the permission. */
  countSteps(start: Date, end: Date): Promise<number>;
  /** Opens the system screen where the member can grant a permission that they denied. */
  openSettings(): Promise<void>;
}
