import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStorage } from './accountStorage';

const NAME_PREFIX = 'local/';

/** Declares a small value that belongs to one account on this phone and is never uploaded. */
export interface LocalValue<Value> {
  name: string;
  defaultValue: Value;
}

export interface LocalState {
  state: StoreApi<Record<string, unknown>>;
  getValue<Value>(localValue: LocalValue<Value>): Value;
  /** The value is visible at once. The promise rejects if it cannot be written. */
  setValue<Value>(localValue: LocalValue<Value>, value: Value): Promise<void>;
}

export async function openLocalState(storage: AccountStorage): Promise<LocalState> {
  const values: Record<string, unknown> = {};
  for (const name of storage.listNames(NAME_PREFIX)) {
    // An unreadable draft or preference reads as its default.
    values[name.slice(NAME_PREFIX.length)] = await storage.readValue(name).catch(() => undefined);
  }
  const state = createStore(() => values);

  return {
    state,
    getValue: <Value>({ name, defaultValue }: LocalValue<Value>) =>
      (state.getState()[name] as Value | undefined) ?? defaultValue,
    setValue({ name }, value) {
      state.setState({ [name]: value });
      return storage.writeValue(NAME_PREFIX + name, value ?? null);
    },
  };
}
