import { randomUUID } from 'node:crypto';

import { openAccountStorage } from './accountStorage';
import { createMemoryStorage } from './createMemoryStorage';

const LARGE_VALUE = '🍚'.repeat(600_000);

async function createStorage() {
  const values = new Map<string, string>();
  const disk = createMemoryStorage(values);
  const openStorage = (userId = 'member') => openAccountStorage(disk, userId, randomUUID);
  return { values, disk, openStorage, storage: await openStorage() };
}

it('keeps every stored value under 1 MB', async () => {
  const { values, storage } = await createStorage();

  await storage.writeValue('large', LARGE_VALUE);

  expect(Math.max(...[...values.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(
    1e6,
  );
});

it('reads a large value back after its chunks pass through UTF-8', async () => {
  const { values, storage, openStorage } = await createStorage();
  await storage.writeValue('large', `a${LARGE_VALUE}`);
  values.forEach((text, key) => values.set(key, Buffer.from(text).toString()));

  const value = await (await openStorage()).readValue('large');

  expect(value === `a${LARGE_VALUE}`).toBe(true);
});

it('keeps the previous value when a write fails between chunks', async () => {
  const { disk, storage, openStorage } = await createStorage();
  await storage.writeValue('large', 'previous');
  const { setItem } = disk;
  jest
    .spyOn(disk, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('full'));

  await storage.writeValue('large', LARGE_VALUE).catch(() => undefined);

  expect(await (await openStorage()).readValue('large')).toBe('previous');
});

it('removes the chunks of a replaced value', async () => {
  const { values, storage } = await createStorage();
  await storage.writeValue('large', LARGE_VALUE);

  await storage.writeValue('large', 'small');

  expect([...values.keys()]).toEqual(['v1/member/large']);
});

it('hides one user’s values from another', async () => {
  const { storage, openStorage } = await createStorage();
  await storage.writeValue('note', 'private');

  expect(await (await openStorage('other')).readValue('note')).toBeUndefined();
});

it('rejects a write after it is closed', async () => {
  const { storage } = await createStorage();
  await storage.close();

  await expect(storage.writeValue('note', 'late')).rejects.toThrow('closed');
});
