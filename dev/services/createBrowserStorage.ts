import type { KeyValueStorage } from '../../lib/services/KeyValueStorage';
import { BROWSER_DATABASE_NAME } from '../DevServices';

/** IndexedDB, because the 5 MB of `localStorage` cannot hold the food catalog and the records. */
export function createBrowserStorage(): KeyValueStorage {
  const database = new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open(BROWSER_DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(BROWSER_DATABASE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

  async function runRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await database).transaction(BROWSER_DATABASE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(BROWSER_DATABASE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    getItem: async (key) => (await runRequest((store) => store.get(key))) ?? null,
    setItem: async (key, value) => void (await runRequest((store) => store.put(value, key))),
    removeItem: (key) => runRequest((store) => store.delete(key)),
    getAllKeys: async () => (await runRequest((store) => store.getAllKeys())).map(String),
  };
}
