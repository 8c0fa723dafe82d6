import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { api, baseUrl, connection, UnreachableError } from '@/lib/api';
import { startAutoSync, type AutoSync } from '@/lib/offline/autoSync';
import { digest, openCipher } from '@/lib/offline/device/cipher';
import { storage } from '@/lib/offline/device/storage';
import { tabs } from '@/lib/offline/device/tabs';
import { StorageError } from '@/lib/offline/errors';
import type { Cipher, Ports } from '@/lib/offline/ports';
import type { Viewer } from '@/lib/offline/viewer';
import { Workspace } from '@/lib/offline/workspace';
import { createCalendar, WALL_CLOCK_LOCALE, wallClockOptions } from '@/shared/calendar';
import type { Session } from '@/shared/contract/auth';

/** A user's data on this device, unlocked. */
export interface Account {
  /** Names the user and the server together, and is safe in a file name. */
  id: string;
  cipher: Cipher;
  workspace: Workspace;
  /** Tracks the requests behind reads. Their replies live in the workspace's cache. */
  queries: QueryClient;
  sync: AutoSync;
  close(): void;
}

const STORAGE_TIMEOUT_MS = 10_000;
/** Two screens that open together share one request. */
const FRESH_FOR_MS = 1_000;

/** A storage that fails, or never answers, becomes a `StorageError`. */
export async function fromStorage<Result>(task: () => Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(reject, STORAGE_TIMEOUT_MS);
  });
  try {
    return await Promise.race([task(), deadline]);
  } catch (error) {
    throw error instanceof StorageError ? error : new StorageError('unavailable', error);
  } finally {
    clearTimeout(timer);
  }
}

export function viewerOf({ user, institution }: Session): Viewer {
  const wallClock = new Intl.DateTimeFormat(WALL_CLOCK_LOCALE, wallClockOptions(institution.time_zone));
  return { user, institution, calendar: createCalendar(wallClock) };
}

export async function openAccount(session: Session): Promise<Account> {
  const { id, cipher } = await tabs.exclusive('keys', async () => {
    const accountId = await digest(`${baseUrl} ${session.user.id}`);
    return { id: accountId, cipher: await openCipher(accountId) };
  });

  let isOpen = true;
  // Work that is under way when the user changes must not go out with the next user's token.
  const call: Ports['call'] = (...request) => (isOpen ? api.call(...request) : Promise.reject(new UnreachableError()));
  const ports = { accountId: id, storage, cipher, tabs, call, now: connection.now, newId: randomUUID };
  const workspace = new Workspace(ports, viewerOf(session));
  await workspace.open();

  const queries = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: FRESH_FOR_MS } },
  });
  const sync = startAutoSync(workspace, connection, () => void queries.invalidateQueries());
  const close = (): void => {
    isOpen = false;
    sync.stop();
    workspace.close();
    queries.clear();
  };
  return { id, cipher, workspace, queries, sync, close };
}
