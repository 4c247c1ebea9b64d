/**
 * Who is signed in. This lives in AsyncStorage and not beside the token, because a background
 * launch must find the user's database while the keychain is locked.
 */

import AsyncStorage from '@react-native-async-storage/async-storage';

const CURRENT_IDENTITY_KEY = 'session.identity';

export interface Identity {
  userId: string;
  email: string;
}

export async function getCurrentIdentity(): Promise<Identity | null> {
  const json = await AsyncStorage.getItem(CURRENT_IDENTITY_KEY);
  return json === null ? null : (JSON.parse(json) as Identity);
}

export async function saveCurrentIdentity(identity: Identity): Promise<void> {
  await AsyncStorage.setItem(getUserIdKey(identity.email), identity.userId);
  await AsyncStorage.setItem(CURRENT_IDENTITY_KEY, JSON.stringify(identity));
}

export function clearCurrentIdentity(): Promise<void> {
  return AsyncStorage.removeItem(CURRENT_IDENTITY_KEY);
}

/** The account that `email` last signed in to on this phone. It outlives a sign-out. */
export function getKnownUserId(email: string): Promise<string | null> {
  return AsyncStorage.getItem(getUserIdKey(email));
}

export function clearKnownUserId(email: string): Promise<void> {
  return AsyncStorage.removeItem(getUserIdKey(email));
}

function getUserIdKey(email: string): string {
  return `session.userId.${email}`;
}
