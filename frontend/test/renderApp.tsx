import { notifyManager } from '@tanstack/react-query';
import { act, configure, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { createInMemoryApi } from '../dev/inMemoryApi';
import { createStandInServices } from '../dev/standIns';
import { createSqlJsDatabase } from '../dev/standIns/sqlJsDatabase';
import type { Profile } from '../domain/models';
import { createAppServices, type AppServices } from '../services/createAppServices';
import type { Account } from '../services/session/account';
import { buildProfile } from './records';
import { signIn } from './signIn';

export const TEST_EMAIL = 'runner@example.com';

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

const openServices: AppServices[] = [];

afterEach(async () => {
  for (const { session, queryClient } of openServices.splice(0)) {
    await session.close();
    queryClient.clear();
  }
});

function createTestPhone() {
  const server = createInMemoryApi();
  const sqlite = createSqlJsDatabase();
  const { device, controls } = createStandInServices({ database: sqlite, fetch: server.fetch });
  const services = createAppServices(device);
  // Garbage collection timers would keep Jest from exiting.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  openServices.push(services);
  return { server, sqlite, controls, services };
}

type SignedInPhone = ReturnType<typeof createTestPhone> & { account: Account };

/** Renders a fresh install, and resolves when Sign-in shows. */
export async function renderSignedOutApp() {
  const phone = createTestPhone();
  await phone.services.session.restore();
  render(<App services={phone.services} />);
  await screen.findByRole('button', { name: 'Sign in' });
  return phone;
}

interface RenderOptions {
  /** Null leaves the user in onboarding. */
  profile?: Partial<Profile> | null;
  /** Runs before the first render, to store records or set the controls. */
  prepare?: (phone: SignedInPhone) => unknown;
}

/** Renders the whole app, signed in, on the stand-ins and the in-memory API. */
export async function renderApp({ profile = {}, prepare }: RenderOptions = {}) {
  const phone = createTestPhone();
  const account = await signIn(phone.services, phone.server, TEST_EMAIL);
  if (profile) await account.store.createProfile(buildProfile(profile));
  await prepare?.({ ...phone, account });
  render(<App services={phone.services} />);
  await screen.findByText(profile ? 'Earned this week' : 'A little about you');
  return { ...phone, account };
}
