/** The whole app on the stand-ins and the in-memory API. */

import { notifyManager } from '@tanstack/react-query';
import { act, configure, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { createInMemoryApi } from '../dev/inMemoryApi';
import type { Profile } from '../domain/models';
import { waitForTabTransition } from './interactions';
import { buildProfile } from './records';
import { signIn } from './signIn';
import { launchPhone, TEST_EMAIL, type SignedInPhone, type TestPhone } from './testPhone';

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

/** Renders a fresh install, and resolves when Sign-in shows. */
export async function renderSignedOutApp(): Promise<TestPhone> {
  const phone = launchPhone(createInMemoryApi());
  await phone.session.restore();
  render(<App services={phone} />);
  await screen.findByRole('button', { name: 'Sign in' });
  return phone;
}

export interface RenderOptions {
  /** Null leaves the user in onboarding. */
  profile?: Partial<Profile> | null;
  /** Runs before the first render, to store records or set the controls. */
  prepare?: (phone: SignedInPhone) => unknown;
}

/** Signs in, and resolves when Home or onboarding shows. */
export async function renderApp({ profile = {}, prepare }: RenderOptions = {}) {
  const launchedPhone = launchPhone(createInMemoryApi());
  const account = await signIn(launchedPhone, launchedPhone.server, TEST_EMAIL);
  const phone: SignedInPhone = { ...launchedPhone, account };
  if (profile) await account.store.createProfile(buildProfile(profile));
  await prepare?.(phone);
  render(<App services={phone} />);
  await screen.findByText(profile ? 'Earned this week' : 'A little about you');
  await waitForTabTransition();
  return phone;
}
