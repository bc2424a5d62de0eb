import { randomUUID } from 'node:crypto';

import { AxiosError } from 'axios';
import * as fc from 'fast-check';

import { createApiClient, type ApiClient } from '../lib/api/createApiClient';
import type { KeyValueStorage } from '../lib/services/KeyValueStorage';
import { openAccountStorage } from '../lib/store/accountStorage';
import { createMemoryStorage } from '../lib/store/createMemoryStorage';
import { openRecordStore } from '../lib/store/openRecordStore';
import type { RecordStore } from '../lib/store/RecordStore';
import { syncRecords } from '../lib/sync/syncRecords';
import { DAY_MS } from '../lib/time/localDate';

import { createGlucoseReading } from './glucoseFactories';

const RECORD_IDS = ['a', 'b', 'c'];
const LOCAL_DATES = ['2025-11-20', '2026-03-05', '2026-10-31'];

const phoneIndex = fc.constantFrom(0, 1);
/** The number of storage writes that succeed before the process dies. */
const crashAfter = fc.option(fc.nat(5), { nil: Infinity, freq: 2 });
const recordId = fc.constantFrom(...RECORD_IDS);
const stepArbitrary = fc.oneof(
  fc.record({
    action: fc.constant('save'),
    phoneIndex,
    recordId,
    localDate: fc.constantFrom(...LOCAL_DATES),
    crashAfter,
  }),
  fc.record({ action: fc.constant('delete'), phoneIndex, recordId, crashAfter }),
  fc.record({ action: fc.constant('sync'), phoneIndex, crashAfter, isReplyLost: fc.boolean() }),
  fc.record({ action: fc.constant('restart'), phoneIndex }),
  fc.record({
    action: fc.constant('setClock'),
    phoneIndex,
    offsetDays: fc.integer({ min: -400, max: 400 }),
  }),
);

class CrashError extends Error {}

async function createPhone(apiUrl: string, token: string) {
  const disk = createMemoryStorage();
  function countWrite() {
    phone.remainingWriteCount -= 1;
    if (phone.remainingWriteCount < 0) throw new CrashError();
  }
  const storage: KeyValueStorage = {
    ...disk,
    setItem: async (key, value) => (countWrite(), disk.setItem(key, value)),
    removeItem: async (key) => (countWrite(), disk.removeItem(key)),
  };
  const clock = {
    getNow: () => new Date(Date.parse('2026-11-02') + phone.offsetDays * DAY_MS),
    getTimeZone: () => 'UTC',
    subscribe: () => () => undefined,
  };
  const api: ApiClient = createApiClient(apiUrl, token);
  api.instance.interceptors.response.use((response) => {
    if (phone.isReplyLost && response.config.method === 'post')
      throw new AxiosError('Lost', 'ECONNABORTED');
    return response;
  });
  const phone = {
    api,
    store: undefined as unknown as RecordStore,
    offsetDays: 0,
    isReplyLost: false,
    remainingWriteCount: Infinity,
    async restartApp() {
      phone.remainingWriteCount = Infinity;
      const accountStorage = await openAccountStorage(storage, 'member', randomUUID);
      phone.store = await openRecordStore(accountStorage, { clock, createId: randomUUID });
    },
    /** Resolves to whether `action` finished. After a crash, the app restarts. */
    async runAction(crashAfterWriteCount: number, action: () => Promise<void>) {
      phone.remainingWriteCount = crashAfterWriteCount;
      try {
        await action();
        return true;
      } catch (error) {
        if (error instanceof CrashError) await phone.restartApp();
        else if (!phone.isReplyLost) throw error;
        return false;
      } finally {
        phone.remainingWriteCount = Infinity;
        phone.isReplyLost = false;
      }
    },
    async loadReadingSummaries() {
      const readings = await phone.store.loadAllRecords('glucose');
      return readings
        .map(({ id, localDate, note }) => ({ id, localDate, note }))
        .sort((left, right) => left.id.localeCompare(right.id));
    },
  };
  await phone.restartApp();
  return phone;
}

/** One acknowledged write, and the writes that its phone had seen. `note` is absent for a deletion. */
interface Write {
  recordId: string;
  version: string;
  note?: string;
  previousVersion?: string;
}

/** Returns the outcomes that lose nothing: the writes that no phone saw and then replaced. */
function listAllowedNotes(writes: Write[], id: string) {
  const recordWrites = writes.filter((write) => write.recordId === id);
  const replacedVersions = new Set(recordWrites.map((write) => write.previousVersion));
  const finalWrites = recordWrites.filter((write) => !replacedVersions.has(write.version));
  return recordWrites.length === 0 ? [undefined] : finalWrites.map((write) => write.note);
}

interface SyncPropertyOptions {
  runCount: number;
  /** Returns the server and token of a member without records. */
  createMember: () => Promise<{ apiUrl: string; token: string }>;
  expect: (actual: unknown) => { toEqual(expected: unknown): void; toContain(item: unknown): void };
}

/** Two phones edit, crash, lose replies and keep wrong clocks. They must converge and lose nothing. */
export async function assertSyncProperty({ runCount, createMember, expect }: SyncPropertyOptions) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { apiUrl, token } = await createMember();
    const phones = [await createPhone(apiUrl, token), await createPhone(apiUrl, token)];
    const writes: Write[] = [];

    for (const [stepIndex, step] of steps.entries()) {
      const phone = phones[step.phoneIndex];
      if (step.action === 'restart') await phone.restartApp();
      else if (step.action === 'setClock') phone.offsetDays = step.offsetDays;
      else if (step.action === 'sync') {
        phone.isReplyLost = step.isReplyLost;
        await phone.runAction(step.crashAfter, () => syncRecords(phone.store, phone.api));
      } else {
        const id = step.recordId;
        // A member edits a record that is on screen.
        await phone.store.loadAllRecords('glucose');
        const previousVersion = phone.store.getRecordVersion('glucose', id);
        const note = step.action === 'save' ? `step ${stepIndex}` : undefined;
        const isSaved = await phone.runAction(step.crashAfter, () =>
          step.action === 'delete'
            ? phone.store.deleteRecord('glucose', id)
            : phone.store.saveRecord(
                'glucose',
                createGlucoseReading(100, 0, {
                  id,
                  note,
                  localDate: step.localDate,
                  takenAt: `${step.localDate}T00:00:00.000Z`,
                }),
              ),
        );
        const version = phone.store.getRecordVersion('glucose', id)!;
        if (isSaved) writes.push({ recordId: id, version, note, previousVersion });
      }
    }

    const newPhone = await createPhone(apiUrl, token);
    for (const phone of [...phones, phones[0], newPhone]) await syncRecords(phone.store, phone.api);
    const serverReadings = await newPhone.loadReadingSummaries();
    for (const phone of phones) {
      await phone.restartApp();
      expect(await phone.loadReadingSummaries()).toEqual(serverReadings);
      expect(phone.store.state.getState().outbox.size).toEqual(0);
    }
    for (const id of RECORD_IDS) {
      expect(listAllowedNotes(writes, id)).toContain(
        serverReadings.find((reading) => reading.id === id)?.note,
      );
    }
  });
  await fc.assert(property, { seed: 20270112, numRuns: runCount });
}
