import { createStore } from 'zustand/vanilla';
import { api, ApiError, connection, credentials } from '@/lib/api';
import { shelf } from '@/lib/documents/shelf';
import { tabs } from '@/lib/offline/device/tabs';
import { createProcessLocks } from '@/lib/offline/store/processLocks';
import type { Session, User } from '@/shared/contract/auth';
import { englishMessage } from '@/shared/messages';
import { fromStorage, openAccount, viewerOf, type Account } from './account';
import { forgetSavedSession, readSavedSession, saveSession } from './savedSession';

export type { Account } from './account';

export interface SessionState {
  status: 'starting' | 'signed_out' | 'signed_in';
  session: Session | null;
  account: Account | null;
  /** Why the user is at Sign-in without having asked to be. */
  endedBy: 'expiry' | 'storage' | null;
}

export const sessionStore = createStore<SessionState>(() => ({
  status: 'starting',
  session: null,
  account: null,
  endedBy: null,
}));

const locks = createProcessLocks();
const inTurn = (task: () => Promise<void>): Promise<void> => locks('session', task);

const hasExpired = (session: Session): boolean => connection.now() >= Date.parse(session.expires_at);

export function currentAccount(): Account {
  const { account } = sessionStore.getState();
  if (!account) throw new ApiError(401, { code: 'not_signed_in', message: englishMessage('not_signed_in') });
  return account;
}

/** Signing in again as the same user keeps the screens, and what is typed in them. */
async function enter(session: Session): Promise<void> {
  const { account: open, session: before } = sessionStore.getState();
  const isRenewal = open !== null && before?.user.id === session.user.id;
  if (open && !isRenewal) leave(null);
  const account = isRenewal ? open : await fromStorage(() => openAccount(session));
  if (isRenewal) account.workspace.viewer = viewerOf(session);
  credentials.setState({ token: session.token, isRejected: false });
  sessionStore.setState({ status: 'signed_in', session, account, endedBy: null });
}

/** Locks the account's data: it stays on disk, encrypted, for that user's next sign-in. */
function leave(endedBy: SessionState['endedBy']): void {
  sessionStore.getState().account?.close();
  credentials.setState({ token: null, isRejected: false });
  sessionStore.setState({ status: 'signed_out', session: null, account: null, endedBy });
}

async function followSavedSession(): Promise<void> {
  const saved = await fromStorage(readSavedSession);
  const { status, session } = sessionStore.getState();
  if (!saved) return status === 'signed_out' ? undefined : leave(null);
  if (saved.token === session?.token) return;
  connection.setState({ clockOffset: saved.clockOffset });
  if (!hasExpired(saved)) return enter(saved);
  leave('expiry');
  await forgetSavedSession();
}

/** Takes up the session that is on disk: at launch, and when another tab signs in or out. */
export function restoreSession(): Promise<void> {
  return inTurn(() => followSavedSession().catch(() => leave('storage')));
}

export function signIn(email: string, password: string): Promise<void> {
  return inTurn(async () => {
    const session = await api.call('signIn', { body: { email, password } });
    await fromStorage(() => saveSession(session, connection.getState().clockOffset));
    await enter(session);
    tabs.announce({ topic: 'session' });
  });
}

/** Wipes the cache and the downloads. Unsent work stays, for this user's next sign-in. */
export function signOut(): Promise<void> {
  return inTurn(async () => {
    const { account } = sessionStore.getState();
    await fromStorage(forgetSavedSession);
    // Offline the token cannot be revoked. It is forgotten, and ends by itself.
    void api.call('signOut', {}).catch(() => undefined);
    tabs.announce({ topic: 'session' });
    leave(null);
    await Promise.all([account?.workspace.cache.wipe(), shelf.wipe()]);
  });
}

/** Ends the session if its eight hours are up, or the server no longer knows it. */
export function endSessionIfOver(): Promise<void> {
  return inTurn(async () => {
    const { session } = sessionStore.getState();
    if (!session || !(hasExpired(session) || credentials.getState().isRejected)) return;
    leave('expiry');
    // Another tab may have signed in again meanwhile. If this fails, the next launch finds the session over.
    const saved = await readSavedSession().catch(() => null);
    if (saved?.token === session.token) await forgetSavedSession().catch(() => undefined);
  });
}

/** Keeps the saved session in step with the clock's offset, and with a role or limit that the administrator changed. */
export function updateSession(user?: User): Promise<void> {
  return inTurn(async () => {
    const { session: before, account } = sessionStore.getState();
    if (!before || !account || (user && user.id !== before.user.id)) return;
    const session = { ...before, user: user ?? before.user };
    account.workspace.viewer = { ...account.workspace.viewer, user: session.user };
    if (user) sessionStore.setState({ session });
    const saved = await readSavedSession();
    if (saved?.token === session.token) await saveSession(session, connection.getState().clockOffset);
  }).catch(() => undefined);
}
