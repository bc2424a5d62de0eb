import type { Account } from '../accounts/Account';
import type { ApiClient } from '../api/createApiClient';
import { listMessages, type Message } from '../api/generated';
import type { ExportedFile } from '../services/DocumentExporter';
import type { CollectionName } from '../store/records';
import { getToday } from '../time/useClock';
import { buildExportCsv, type ExportRecords } from './buildExportCsv';
import { downloadMissingHistory } from './reportActions';

export interface DataExport {
  file: ExportedFile;
  /** False if the server could not be reached. The phone stores only the newest messages. */
  includesMessages: boolean;
}

/** Returns the whole thread, oldest first. */
async function downloadMessages(api: ApiClient): Promise<Message[]> {
  const messages: Message[] = [];
  let since: number | null = 0;
  while (since !== null) {
    const page: { results: Message[]; next: number | null } = (
      await listMessages({ client: api, query: { since } })
    ).data;
    messages.push(...page.results);
    since = page.next;
  }
  return messages;
}

/** Exports every collection that the phone holds, pending records included. */
export async function exportData(account: Account): Promise<DataExport> {
  await downloadMissingHistory(account);
  const { store, profileStore, api, services } = account;
  const records: ExportRecords = {};
  for (const collection of Object.keys(store.state.getState().records) as CollectionName[]) {
    Object.assign(records, { [collection]: await store.loadAllRecords(collection) });
  }
  const messages = services.connectivity.isOnline()
    ? await downloadMessages(api).catch(() => null)
    : null;
  const csv = buildExportCsv(profileStore.getProfile(), records, messages ?? []);
  const fileName = `Steadyleaf-data-${getToday(services.clock)}.csv`;
  return {
    file: await services.documentExporter.createCsv(fileName, csv),
    includesMessages: messages !== null,
  };
}
