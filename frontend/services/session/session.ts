/** Who is signed in, and the actions that change it. */

import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';

import type { Profile } from '../../domain/models';
import { createApiClient, getData, type ApiClient } from '../api/client';
import { clearVenueCache } from '../beers/venueCache';
import { createEmitter } from '../createEmitter';
import { createTaskQueue } from '../createTaskQueue';
import { getProfile } from '../database/profile';
import type { DeviceServices } from '../device';
import { openAccount, type Account } from './account';
import { deleteAccountData } from './accountCleanup';
import {
  clearCurrentIdentity,
  getCurrentIdentity,
  saveCurrentIdentity,
  type Identity,
} from './identity';
import { prepareDatabase, type SignInResult } from './prepareDatabase';
import { createTokenStore } from './tokenStore';

export type SessionState =
  | { status: 'loading' }
  /** The phone's storage could not be opened. */
  | { status: 'error'; error: unknown }
  | { status: 'signedOut' }
  /** `expired`: the server refused the token. The account stays open and loses nothing. */
  | { status: 'signedIn' | 'expired'; account: Account; profile: Profile | null };

export interface Session {
  /** Calls the server as whoever is signed in at the time. */
  api: ApiClient;
  getState(): SessionState;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /**
   * Opens the stored account, without the network or the keychain, and resolves to it. It does the
   * work only in the `loading` and `error` states, and never rejects.
   */
  restore(): Promise<Account | null>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<SignInResult>;
  /** Leaves `expired` until the server next refuses the token. */
  postponeSignIn(): void;
  /** Works offline. Unsynced records stay in the user's database. Rejects during a run. */
  signOut(): Promise<void>;
  /** Needs the server. Rejects during a run. */
  deleteAccount(): Promise<void>;
  /** Stops the account's services and leaves the user signed in for the next launch. */
  close(): Promise<void>;
}

export function createSession(device: DeviceServices, queryClient: QueryClient): Session {
  const anonymousApi = createApiClient(device);
  const tokenStore = createTokenStore(device.secureStorage);
  const emitter = createEmitter();
  const enqueue = createTaskQueue();
  let state: SessionState = { status: 'loading' };

  function setState(nextState: SessionState) {
    state = nextState;
    emitter.emit();
  }

  function getAccount(): Account | null {
    return 'account' in state ? state.account : null;
  }

  function createUserApi(getUserId: () => string | undefined): ApiClient {
    async function getToken() {
      const userId = getUserId();
      return userId === undefined ? null : tokenStore.getToken(userId);
    }

    async function handleRejectedToken(token: string | null) {
      const account = getAccount();
      if (!account || account.userId !== getUserId()) return;
      // A run is never interrupted. Saving it starts a sync, which meets the 401 again.
      if (token !== (await getToken()) || hasActiveRun(account)) return;
      if (state.status === 'signedIn' && state.account === account) {
        setState({ ...state, status: 'expired' });
      }
    }

    return createApiClient(device, { getToken, onRejected: handleRejectedToken });
  }

  async function startAccount(identity: Identity) {
    const api = createUserApi(() => identity.userId);
    const account = await openAccount({ identity, device, api, queryClient });
    try {
      setState({ status: 'signedIn', account, profile: await account.database.read(getProfile) });
    } catch (error) {
      await account.close();
      throw error;
    }
    account.store.subscribe(({ kind }) => {
      if (kind === 'profile' && account === getAccount()) void reloadProfile(account);
    });
    account.sync.requestSync();
  }

  async function reloadProfile(account: Account) {
    const profile = await account.database.read(getProfile);
    if ('account' in state && state.account === account) {
      setState({ ...state, profile: replaceEqualDeep(state.profile, profile) });
    }
  }

  async function stopAccount() {
    const account = getAccount();
    if (!account) return;
    setState({ status: 'signedOut' });
    await account.close();
    void queryClient.resetQueries();
  }

  function getIdleAccount(): Account {
    const account = getAccount();
    if (!account) throw new Error('no account is signed in');
    if (hasActiveRun(account)) throw new Error('a run is active');
    return account;
  }

  /**
   * The keychain can be locked, and on iOS it survives a reinstall. A token that stays behind is
   * never used without its identity, and the next signed-out launch tries again.
   */
  async function discardToken() {
    await Promise.allSettled([tokenStore.clearToken()]);
  }

  async function restore() {
    if (state.status !== 'loading' && state.status !== 'error') return getAccount();
    try {
      const identity = await getCurrentIdentity();
      if (identity) {
        await startAccount(identity);
      } else {
        await discardToken();
        setState({ status: 'signedOut' });
      }
    } catch (error) {
      setState({ status: 'error', error });
    }
    return getAccount();
  }

  async function verifyCode(email: string, code: string): Promise<SignInResult> {
    const body = { email: email.trim(), code: code.trim() };
    const { token, account } = await getData(anonymousApi.POST('/auth/verify', { body }));
    const identity = { userId: account.id, email: account.email };

    if ('account' in state && state.account.userId === identity.userId) {
      await tokenStore.saveToken(identity.userId, token);
      leaveExpiredState();
      state.account.sync.requestSync();
      return { keptRecordCount: null };
    }

    await stopAccount();
    const result = await prepareDatabase(device, identity, account.profile);
    await tokenStore.saveToken(identity.userId, token);
    await saveCurrentIdentity(identity);
    await startAccount(identity);
    return result;
  }

  function leaveExpiredState() {
    if (state.status === 'expired') setState({ ...state, status: 'signedIn' });
  }

  async function signOut() {
    const account = getIdleAccount();
    await clearVenueCache(account.userId);
    await clearCurrentIdentity();
    await stopAccount();
    // Signing out does not wait for the server: a session that it never hears about expires.
    const token = tokenStore.getToken(account.userId);
    void Promise.allSettled([token.then(revokeToken)]);
    await Promise.allSettled([token]);
    await discardToken();
  }

  async function revokeToken(token: string | null) {
    const headers = { Authorization: `Bearer ${token}` };
    return token && anonymousApi.DELETE('/auth/session', { headers });
  }

  async function deleteAccount() {
    const account = getIdleAccount();
    await account.api.DELETE('/me');
    await stopAccount();
    try {
      await deleteAccountData(device, account);
    } finally {
      await clearCurrentIdentity();
      await discardToken();
    }
  }

  return {
    api: createUserApi(() => getAccount()?.userId),
    getState: () => state,
    subscribe: emitter.subscribe,
    restore: () => enqueue(restore),
    async requestCode(email) {
      await anonymousApi.POST('/auth/request-code', { body: { email: email.trim() } });
    },
    verifyCode: (email, code) => enqueue(() => verifyCode(email, code)),
    postponeSignIn: leaveExpiredState,
    signOut: () => enqueue(signOut),
    deleteAccount: () => enqueue(deleteAccount),
    close: () => enqueue(stopAccount),
  };
}

function hasActiveRun({ recorder }: Account): boolean {
  return recorder.getState().status !== 'idle';
}
