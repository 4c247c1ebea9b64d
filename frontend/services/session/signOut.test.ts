import AsyncStorage from '@react-native-async-storage/async-storage';

import { createInMemoryApi } from '../../dev/inMemoryApi';
import { buildPoints, buildRoute, buildWorkout } from '../../test/records';
import { signIn } from '../../test/signIn';
import {
  createSignedInPhone,
  TEST_EMAIL,
  launchPhone,
  listLocalWorkouts,
  listServerWorkouts,
} from '../../test/testPhone';
import { listRoutes } from '../database/routes';
import { queryKeys } from '../queryKeys';
import { loadTrack } from '../sync/loadTrack';

const OTHER_EMAIL = 'other@example.com';

function setUpPhone() {
  return createSignedInPhone(createInMemoryApi());
}

describe('sign-out', () => {
  async function signOutWithQueuedRun() {
    const phone = await setUpPhone();
    phone.controls.network.setValue(false);
    await phone.account.store.createWorkout(buildWorkout());
    await phone.session.signOut();
    phone.controls.network.setValue(true);
    return phone;
  }

  test('S4: neither shows nor uploads queued runs to the next account', async () => {
    const phone = await signOutWithQueuedRun();

    const account = await signIn(phone, phone.server, OTHER_EMAIL);
    await account.sync.syncNow();

    expect(await listLocalWorkouts(account)).toEqual([]);
    expect(await listServerWorkouts(phone.server, OTHER_EMAIL)).toEqual([]);
  });

  test('uploads queued runs when their owner returns', async () => {
    const phone = await signOutWithQueuedRun();

    const account = await signIn(phone, phone.server, TEST_EMAIL);
    await account.sync.syncNow();

    expect(await listServerWorkouts(phone.server)).toHaveLength(1);
  });

  test('lasts over a relaunch', async () => {
    const phone = await signOutWithQueuedRun();

    expect(await launchPhone(phone.server, phone).session.restore()).toBeNull();
  });

  test("never gives the old account's client the next account's token", async () => {
    const phone = await signOutWithQueuedRun();
    await signIn(phone, phone.server, OTHER_EMAIL);

    await expect(phone.account.api.GET('/me')).rejects.toMatchObject({ status: 401 });

    expect(phone.session.getState().status).toBe('signedIn');
  });

  test('empties the query cache', async () => {
    const { session, queryClient } = await setUpPhone();
    queryClient.setQueryData(queryKeys.workouts, [buildWorkout()]);

    await session.signOut();

    expect(queryClient.getQueryData(queryKeys.workouts)).toBeUndefined();
  });

  test('ends the session on the server', async () => {
    const phone = await setUpPhone();
    const storedToken = await phone.device.secureStorage.getItem('session.token');
    const headers = { Authorization: `Bearer ${JSON.parse(String(storedToken)).token}` };

    await phone.session.signOut();
    await new Promise((resolve) => setTimeout(resolve));

    await expect(phone.api.GET('/me', { headers })).rejects.toMatchObject({ status: 401 });
  });

  test('works when the keychain cannot be read', async () => {
    const { session, controls } = await setUpPhone();
    controls.secureStorage.setLocked(true);

    await session.signOut();

    expect(session.getState().status).toBe('signedOut');
  });

  test.each(['signOut', 'deleteAccount'] as const)('refuses %s during a run', async (action) => {
    const { session, account } = await setUpPhone();
    await account.recorder.start();

    await expect(session[action]()).rejects.toThrow('a run is active');
  });
});

describe('account deletion', () => {
  test('leaves nothing on the server or the phone', async () => {
    const { session, account, sqlite, server } = await setUpPhone();
    await account.store.createWorkout(buildWorkout());
    await account.sync.syncNow();

    await session.deleteAccount();

    expect(session.getState().status).toBe('signedOut');
    expect(sqlite.listFileNames()).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await listServerWorkouts(server)).toEqual([]);
  });

  test('deletes nothing when the server is unreachable', async () => {
    const { session, account, controls } = await setUpPhone();
    await account.store.createWorkout(buildWorkout());
    controls.network.setValue(false);

    await expect(session.deleteAccount()).rejects.toMatchObject({ status: null });

    expect(session.getState().status).toBe('signedIn');
    expect(await listLocalWorkouts(account)).toHaveLength(1);
  });
});

describe('an account that was deleted elsewhere', () => {
  const UNSENT_WORKOUT = buildWorkout({ pointCount: 10 });

  async function signInAfterDeletion() {
    const phone = await setUpPhone();
    await phone.account.store.createWorkout(buildWorkout());
    await phone.account.sync.syncNow();
    await phone.api.DELETE('/me');
    await phone.account.store.createWorkout(UNSENT_WORKOUT, buildPoints(10));
    await phone.account.store.createRoute(buildRoute());

    await phone.session.requestCode(TEST_EMAIL);
    const result = await phone.session.verifyCode(
      TEST_EMAIL,
      phone.server.getSignInCode(TEST_EMAIL),
    );
    await (await phone.session.restore())?.sync.syncNow();
    return { phone, result };
  }

  test('reports how many unsent records were kept', async () => {
    const { result } = await signInAfterDeletion();

    expect(result).toEqual({ keptRecordCount: 2 });
  });

  test('moves only the unsent records to the new account of that address', async () => {
    const { phone } = await signInAfterDeletion();

    const { account } = await createSignedInPhone(phone.server);

    expect(await listLocalWorkouts(account)).toMatchObject([{ id: UNSENT_WORKOUT.id }]);
    expect((await loadTrack(account, UNSENT_WORKOUT)).points).toEqual(buildPoints(10));
    expect(await account.database.read(listRoutes)).toHaveLength(1);
  });

  test("removes the deleted account's database", async () => {
    const { phone } = await signInAfterDeletion();

    expect(phone.sqlite.listFileNames()).toEqual([
      expect.not.stringContaining(phone.account.userId),
    ]);
  });
});
