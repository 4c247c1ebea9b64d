/** The app's services on stand-ins, without any screen. Every phone closes after its test. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { InMemoryApi } from '../dev/inMemoryApi';
import { createStandInServices, type StandInControls } from '../dev/standIns';
import { createMemoryStorage, type StateStorage } from '../dev/standIns/persistentState';
import { createSqlJsDatabase, type SqlJsDatabase } from '../dev/standIns/sqlJsDatabase';
import { createAppServices, type AppServices } from '../services/createAppServices';
import { listAllWorkouts } from '../services/database/workouts';
import type { Account } from '../services/session/account';
import { buildProfile } from './records';
import { signIn } from './signIn';

export const TEST_EMAIL = 'runner@example.com';

/** What a phone keeps between launches, besides AsyncStorage. */
interface PhoneStorage {
  sqlite: SqlJsDatabase;
  storage: StateStorage;
}

export interface TestPhone extends AppServices, PhoneStorage {
  server: InMemoryApi;
  controls: StandInControls;
}

export type SignedInPhone = TestPhone & { account: Account };

const launchedPhones: TestPhone[] = [];

afterEach(() => Promise.all(launchedPhones.splice(0).map(({ session }) => session.close())));

/** Returns at once, as a launch does: the session is still loading. */
export function launchPhone(
  server: InMemoryApi,
  { sqlite = createSqlJsDatabase(), storage = createMemoryStorage() }: Partial<PhoneStorage> = {},
): TestPhone {
  const { device, controls } = createStandInServices({
    database: sqlite,
    fetch: server.fetch,
    storage,
  });
  const services = createAppServices(device);
  // Garbage collection timers would keep Jest from exiting.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  const phone = { ...services, server, controls, sqlite, storage };
  launchedPhones.push(phone);
  return phone;
}

/** A new phone that is signed in, onboarded and synced. */
export async function createSignedInPhone(
  server: InMemoryApi,
  email = TEST_EMAIL,
): Promise<SignedInPhone> {
  // All phones share one AsyncStorage, which a phone reads only at launch and sign-in.
  await AsyncStorage.clear();
  const phone = launchPhone(server);
  const account = await signIn(phone, server, email);
  if (!getSessionProfile(phone)) await account.store.createProfile(buildProfile());
  await account.sync.syncNow();
  return { ...phone, account };
}

/** Closes the app and launches it again, on `sqlite` when given. */
export async function relaunchPhone(
  phone: TestPhone,
  sqlite = phone.sqlite,
): Promise<SignedInPhone> {
  await phone.session.close();
  const relaunched = launchPhone(phone.server, { sqlite, storage: phone.storage });
  const account = await relaunched.session.restore();
  if (!account) throw new Error(`session is ${relaunched.session.getState().status} after launch`);
  return { ...relaunched, account };
}

export function getSessionProfile({ session }: TestPhone) {
  const state = session.getState();
  return 'profile' in state ? state.profile : null;
}

export function listLocalWorkouts({ database }: Account) {
  return database.read(listAllWorkouts);
}

/** What a new phone restores from the server. */
export async function listServerWorkouts(server: InMemoryApi, email = TEST_EMAIL) {
  const { account } = await createSignedInPhone(server, email);
  return listLocalWorkouts(account);
}
