import { createStore } from 'zustand/vanilla';

import type { Clock } from '../../lib/services/Clock';

export interface FakeClock extends Clock {
  getOffsetMs(): number;
  setOffsetMs(offsetMs: number): void;
  /** Jumps to `now`, and runs on from there as `baseClock` does. */
  setNow(now: Date | string): void;
  /** Returns the zone that `setTimeZone` set, if any. */
  getTimeZoneOverride(): string | undefined;
  /** `undefined` restores the zone of `baseClock`. */
  setTimeZone(timeZone: string | undefined): void;
  /** Notifies subscribers, as a return to the foreground does. */
  emitChange(): void;
}

export function createFakeClock(baseClock: Clock, initialOffsetMs = 0): FakeClock {
  const state = createStore<{ offsetMs: number; timeZone?: string }>(() => ({
    offsetMs: initialOffsetMs,
  }));
  baseClock.subscribe(() => state.setState({}));
  return {
    getNow: () => new Date(baseClock.getNow().getTime() + state.getState().offsetMs),
    getTimeZone: () => state.getState().timeZone ?? baseClock.getTimeZone(),
    subscribe: (listener) => state.subscribe(() => listener()),
    getOffsetMs: () => state.getState().offsetMs,
    setOffsetMs: (offsetMs) => state.setState({ offsetMs }),
    setNow: (now) =>
      state.setState({ offsetMs: new Date(now).getTime() - baseClock.getNow().getTime() }),
    getTimeZoneOverride: () => state.getState().timeZone,
    setTimeZone: (timeZone) => state.setState({ timeZone }),
    emitChange: () => state.setState({}),
  };
}
