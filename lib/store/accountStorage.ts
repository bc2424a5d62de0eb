import type { KeyValueStorage } from '../services/KeyValueStorage';

import { createTaskQueue } from './createTaskQueue';

/** The first segment of every storage key. A change of format needs a migration from this one. */
export const FORMAT_VERSION = 'v1';

/** At three UTF-8 bytes a character, a chunk stays under 1 MB. Android cannot read about 2 MB. */
const MAX_CHUNK_LENGTH = 250_000;
const CHUNK_SEPARATOR = '#';

type Envelope<Value> = { value: Value } | { chunkNames: string[] };

/** One account's JSON values. A write is atomic, whatever the value's size. */
export interface AccountStorage {
  /** A name's directory is its text through the last slash, for example `records/glucose/`. */
  listDirectories(): string[];
  /** Returns the names in `directory` and below it. */
  listNames(directory: string): string[];
  /** Resolves to undefined for a missing name and rejects for an unreadable value. */
  readValue<Value>(name: string): Promise<Value | undefined>;
  writeValue(name: string, value: unknown): Promise<void>;
  removeValue(name: string): Promise<void>;
  /** Waits for queued writes and rejects later ones. */
  close(): Promise<void>;
}

function getKeyPrefix(userId: string): string {
  return `${FORMAT_VERSION}/${userId}/`;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Native storage replaces half of a surrogate pair with U+FFFD.
    if ((text.codePointAt(endIndex - 1) ?? 0) > 0xffff) endIndex += 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

export async function clearAccountStorage(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

export async function openAccountStorage(
  storage: KeyValueStorage,
  userId: string,
  createId: () => string,
): Promise<AccountStorage> {
  const keyPrefix = getKeyPrefix(userId);
  const namesByDirectory = new Map<string, Set<string>>();
  const chunkNames = new Set<string>();

  function getSiblingNames(name: string): Set<string> {
    const directory = name.slice(0, name.lastIndexOf('/') + 1);
    if (!namesByDirectory.has(directory)) namesByDirectory.set(directory, new Set());
    return namesByDirectory.get(directory)!;
  }

  for (const key of await storage.getAllKeys()) {
    if (!key.startsWith(keyPrefix)) continue;
    const name = key.slice(keyPrefix.length);
    (name.includes(CHUNK_SEPARATOR) ? chunkNames : getSiblingNames(name)).add(name);
  }
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    if (isClosed) return Promise.reject(new Error(`Storage of user ${userId} is closed`));
    return enqueueTask(write);
  }

  async function readText(name: string): Promise<string> {
    const text = await storage.getItem(keyPrefix + name);
    if (text === null) throw new Error(`Storage value ${name} is listed but missing`);
    return text;
  }

  async function removeStaleChunks(name: string, currentChunkNames: string[]): Promise<void> {
    for (const chunkName of chunkNames) {
      if (!chunkName.startsWith(name + CHUNK_SEPARATOR)) continue;
      if (currentChunkNames.includes(chunkName)) continue;
      await storage.removeItem(keyPrefix + chunkName);
      chunkNames.delete(chunkName);
    }
  }

  async function writeChunks(name: string, text: string): Promise<string[]> {
    const generation = createId();
    const writtenNames: string[] = [];
    for (const [index, chunk] of splitIntoChunks(text).entries()) {
      const chunkName = `${name}${CHUNK_SEPARATOR}${generation}.${index}`;
      await storage.setItem(keyPrefix + chunkName, chunk);
      chunkNames.add(chunkName);
      writtenNames.push(chunkName);
    }
    return writtenNames;
  }

  return {
    listDirectories: () => [...namesByDirectory.keys()],

    listNames: (directory) =>
      [...namesByDirectory].flatMap(([path, names]) =>
        path.startsWith(directory) ? [...names] : [],
      ),

    readValue: <Value>(name: string) =>
      enqueueTask(async () => {
        if (!getSiblingNames(name).has(name)) return undefined;
        const envelope: Envelope<Value> = JSON.parse(await readText(name));
        if ('value' in envelope) return envelope.value;
        const chunks = await Promise.all(envelope.chunkNames.map(readText));
        return JSON.parse(chunks.join('')).value as Value;
      }),

    writeValue: (name, value) =>
      enqueueWrite(async () => {
        const text = JSON.stringify({ value });
        const writtenNames = text.length > MAX_CHUNK_LENGTH ? await writeChunks(name, text) : [];
        await storage.setItem(
          keyPrefix + name,
          writtenNames.length > 0 ? JSON.stringify({ chunkNames: writtenNames }) : text,
        );
        getSiblingNames(name).add(name);
        await removeStaleChunks(name, writtenNames);
      }),

    removeValue: (name) =>
      enqueueWrite(async () => {
        await storage.removeItem(keyPrefix + name);
        getSiblingNames(name).delete(name);
        await removeStaleChunks(name, []);
      }),

    close() {
      isClosed = true;
      return enqueueTask(async () => undefined);
    },
  };
}
