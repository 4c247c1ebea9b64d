import { randomUUID } from 'expo-crypto';

import type { ServerState, User } from './state';
import { HttpError, type Handlers } from './types';

const PUBLIC_URL = 'https://hopmile.example';
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const accountHandlers = {
  '/auth/request-code': {
    post({ state, body }) {
      const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
      state.signInCodesByEmail[normalizeEmail(body.email)] = code;
    },
  },
  '/auth/verify': {
    post({ state, body }) {
      const email = normalizeEmail(body.email);
      if (state.signInCodesByEmail[email] !== body.code) throw new HttpError(401, 'invalid_code');
      delete state.signInCodesByEmail[email];
      const { account } = findOrCreateUser(state, email);
      const token = randomUUID();
      state.userIdsByToken[token] = account.id;
      return { token, account };
    },
  },
  '/auth/session': {
    delete({ state, getUser, token }) {
      getUser();
      delete state.userIdsByToken[String(token)];
    },
  },
  '/me': {
    get: ({ getUser }) => getUser().account,
    put: ({ getUser, body }) => Object.assign(getUser().account, { profile: body }),
    patch({ getUser, body }) {
      const { account } = getUser();
      if (!account.profile) throw new HttpError(409, 'profile_missing');
      return Object.assign(account, { profile: { ...account.profile, ...body } });
    },
    delete({ state, getUser }) {
      delete state.usersById[getUser().account.id];
    },
  },
  '/invites': {
    post({ state, getUser }) {
      const user = getUser();
      const code = (user.inviteCode ??= createInviteCode());
      const invitees = Object.values(state.usersById).filter(
        ({ account }) => account.invitedBy === code,
      );
      return { code, url: `${PUBLIC_URL}/invite/${code}`, acceptedCount: invitees.length };
    },
  },
  '/invites/{code}/accept': {
    post({ state, getUser, path }) {
      const user = getUser();
      const code = path.code.toUpperCase();
      const inviter = Object.values(state.usersById).find(({ inviteCode }) => inviteCode === code);
      if (!inviter) throw new HttpError(404, 'invite_not_found');
      if (inviter === user) throw new HttpError(409, 'own_invite');
      if ((user.account.invitedBy ??= code) !== code) {
        throw new HttpError(409, 'invite_already_accepted');
      }
    },
  },
} satisfies Partial<Handlers>;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function createInviteCode(): string {
  return Array.from({ length: 8 }, () =>
    INVITE_CODE_ALPHABET.charAt(Math.random() * INVITE_CODE_ALPHABET.length),
  ).join('');
}

function findOrCreateUser(state: ServerState, email: string): User {
  const user = Object.values(state.usersById).find(({ account }) => account.email === email) ?? {
    account: { id: randomUUID(), email, profile: null, invitedBy: null },
    inviteCode: null,
    revision: 0,
    workouts: {},
    routes: {},
    pointChunks: {},
  };
  state.usersById[user.account.id] = user;
  return user;
}
