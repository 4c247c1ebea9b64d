/** An invite code waits on the phone until there is an account and a connection to accept it. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '../api/apiError';
import type { ApiClient } from '../api/client';
import { createTaskQueue } from '../createTaskQueue';

const STORAGE_KEY = 'invites.pendingCode';

const REFUSAL_CODES = ['invite_not_found', 'own_invite', 'invite_already_accepted'] as const;

/** `postponed` keeps the code for a later attempt; every other outcome is final. */
export type InviteOutcome = 'accepted' | 'postponed' | (typeof REFUSAL_CODES)[number];

/** A link, the code field and a reconnect can overlap; each code must be sent only once. */
const enqueueTask = createTaskQueue();

async function sendAcceptance(api: ApiClient, code: string): Promise<InviteOutcome> {
  try {
    await api.POST('/invites/{code}/accept', { params: { path: { code } } });
    return 'accepted';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return REFUSAL_CODES.find((refusalCode) => refusalCode === error.code) ?? 'postponed';
  }
}

async function submitCode(api: ApiClient, code: string): Promise<InviteOutcome> {
  const outcome = await sendAcceptance(api, code);
  if (outcome !== 'postponed') await AsyncStorage.removeItem(STORAGE_KEY);
  return outcome;
}

export function storePendingInvite(code: string): Promise<void> {
  return enqueueTask(() => AsyncStorage.setItem(STORAGE_KEY, code));
}

export async function hasPendingInvite(): Promise<boolean> {
  return (await AsyncStorage.getItem(STORAGE_KEY)) !== null;
}

/** Resolves to null when no code is waiting. */
export function acceptPendingInvite(api: ApiClient): Promise<InviteOutcome | null> {
  return enqueueTask(async () => {
    const code = await AsyncStorage.getItem(STORAGE_KEY);
    return code === null ? null : submitCode(api, code);
  });
}

export function acceptInvite(api: ApiClient, code: string): Promise<InviteOutcome> {
  return enqueueTask(async () => {
    await AsyncStorage.setItem(STORAGE_KEY, code);
    return submitCode(api, code);
  });
}
