import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/createApiClient';
import type { Clock } from '../services/Clock';
import type { AccountStorage } from '../store/accountStorage';
import { createTaskQueue, type TaskQueue } from '../store/createTaskQueue';
import { HOUR_MS } from '../time/localDate';

const NOT_MODIFIED_STATUS = 304;
/** The timeout covers the whole response, and a 420 KB catalog takes 168 s at 20 kbit/s. */
const DOWNLOAD_TIMEOUT_MS = 180_000;

interface ContentRequestOptions {
  client: ApiClient;
  headers: Record<string, string>;
  timeout: number;
  validateStatus: (status: number) => boolean;
}

/** For example `{ name: 'lessons', fetchContent: listLessons }`. */
export interface ContentSource<Content> {
  /** The storage name. */
  name: string;
  /** Distinguishes requests that share one stored value, such as the region of `/foods`. */
  variant?: string;
  fetchContent(
    options: ContentRequestOptions,
  ): Promise<{ data: Content; status: number; headers: Record<string, unknown> }>;
}

export interface ContentEntry<Content> {
  content?: Content;
  hasError?: boolean;
}

export interface ContentCache {
  state: StoreApi<Record<string, ContentEntry<unknown> | undefined>>;
  /** Returns the stored content, if any, without the network. Never rejects. */
  loadStoredContent<Content>(source: ContentSource<Content>): Promise<Content | undefined>;
  /** Returns the stored content, and downloads it only if there is none. Never rejects. */
  loadContent<Content>(source: ContentSource<Content>): Promise<Content | undefined>;
  /** Revalidates by ETag at most once an hour, without reading the stored content. Never rejects. */
  refreshContent<Content>(source: ContentSource<Content>): Promise<void>;
}

function getDownloadKey({ name, variant }: ContentSource<unknown>): string {
  return `${name}/${variant ?? ''}`;
}

export function createContentCache(
  storage: AccountStorage,
  client: ApiClient,
  clock: Clock,
): ContentCache {
  const state: ContentCache['state'] = createStore(() => ({}));
  const lastChecks = new Map<string, { variant?: string; checkedAtMs: number }>();
  const downloadQueues = new Map<string, TaskQueue>();
  const pendingDownloads = new Map<string, Promise<void>>();

  /** Joins a pending download of the same variant. Variants share a stored value, so they queue. */
  function shareDownload(
    source: ContentSource<unknown>,
    download: () => Promise<void>,
  ): Promise<void> {
    const key = getDownloadKey(source);
    const pendingDownload = pendingDownloads.get(key);
    if (pendingDownload) return pendingDownload;
    const enqueueTask = downloadQueues.get(source.name) ?? createTaskQueue();
    downloadQueues.set(source.name, enqueueTask);
    const result = enqueueTask(download).finally(() => pendingDownloads.delete(key));
    pendingDownloads.set(key, result);
    return result;
  }

  function getContent<Content>({ name }: ContentSource<Content>): Content | undefined {
    return state.getState()[name]?.content as Content | undefined;
  }

  async function readStoredContent<Content>(source: ContentSource<Content>): Promise<void> {
    if (getContent(source) !== undefined) return;
    const content = await storage.readValue(`content/${source.name}`).catch(() => undefined);
    if (content !== undefined && getContent(source) === undefined) {
      state.setState({ [source.name]: { content } });
    }
  }

  async function downloadContent(source: ContentSource<unknown>, etag?: string): Promise<void> {
    const { name, variant } = source;
    const response = await source.fetchContent({
      client,
      headers: etag ? { 'If-None-Match': etag } : {},
      timeout: DOWNLOAD_TIMEOUT_MS,
      validateStatus: (status) => status === 200 || status === NOT_MODIFIED_STATUS,
    });
    if (response.status !== NOT_MODIFIED_STATUS) {
      // Content that no screen has loaded stays out of memory.
      if (state.getState()[name]) state.setState({ [name]: { content: response.data } });
      await storage.removeValue(`etag/${name}`);
      await storage.writeValue(`content/${name}`, response.data);
      await storage.writeValue(`etag/${name}`, response.headers.etag ?? null);
    }
    lastChecks.set(name, { variant, checkedAtMs: clock.getNow().getTime() });
  }

  return {
    state,

    async loadStoredContent(source) {
      await readStoredContent(source);
      return getContent(source);
    },

    async loadContent(source) {
      await readStoredContent(source);
      if (getContent(source) !== undefined) return getContent(source);
      state.setState({ [source.name]: { hasError: false } });
      try {
        // A pending revalidation can end in 304, which brings no content.
        await pendingDownloads.get(getDownloadKey(source));
        await readStoredContent(source);
        if (getContent(source) === undefined)
          await shareDownload(source, () => downloadContent(source));
      } catch {
        if (getContent(source) === undefined) state.setState({ [source.name]: { hasError: true } });
      }
      return getContent(source);
    },

    refreshContent: (source) =>
      shareDownload(source, async () => {
        const lastCheck = lastChecks.get(source.name);
        const ageMs = lastCheck ? clock.getNow().getTime() - lastCheck.checkedAtMs : Infinity;
        if (lastCheck?.variant === source.variant && ageMs < HOUR_MS) return;
        const etag = await storage.readValue<string>(`etag/${source.name}`).catch(() => undefined);
        await downloadContent(source, etag);
        // The stored content stays in use, and the next call tries again.
      }).catch(() => undefined),
  };
}
