import AsyncStorage from '@react-native-async-storage/async-storage';

import { createInMemoryApi } from '../../dev/inMemoryApi';
import { createSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import { buildWorkout } from '../../test/records';
import { signIn } from '../../test/signIn';
import {
  createSignedInPhone,
  TEST_EMAIL,
  getSessionProfile,
  launchPhone,
  listLocalWorkouts,
  listServerWorkouts,
  relaunchPhone,
} from '../../test/testPhone';
import { getSyncState } from '../sync/sync';

function setUpPhone() {
  return createSignedInPhone(createInMemoryApi());
}

describe('sign-in', () => {
  test('gives a new user no profile and nothing to restore', async () => {
    const phone = launchPhone(createInMemoryApi());
    phone.server.setFault(({ method }) => (method === 'GET' ? 503 : null));

    const account = await signIn(phone, phone.server, TEST_EMAIL);

    expect(phone.session.getState()).toMatchObject({ status: 'signedIn', profile: null });
    expect(await account.database.read(getSyncState)).toMatchObject({ isRestoring: false });
  });

  test("has a returning user's profile before any pull", async () => {
    const phone = launchPhone(createInMemoryApi());
    await createSignedInPhone(phone.server);
    phone.server.setFault(({ method }) => (method === 'GET' ? 503 : null));

    await signIn(phone, phone.server, TEST_EMAIL);

    expect(getSessionProfile(phone)).toMatchObject({ weightKg: 80 });
  });

  test('stays signed out after a wrong code', async () => {
    const { session } = launchPhone(createInMemoryApi());
    await session.requestCode(TEST_EMAIL);

    await expect(session.verifyCode(TEST_EMAIL, 'abcdef')).rejects.toMatchObject({ status: 401 });

    expect(session.getState().status).toBe('signedOut');
  });
});

describe('launch', () => {
  test('S3: stays signed in, with its history, when the server answers 500', async () => {
    const phone = await setUpPhone();
    await phone.account.store.createWorkout(buildWorkout());
    phone.server.setFault(() => 500);

    const { account, session } = await relaunchPhone(phone);
    await expect(account.sync.syncNow()).rejects.toMatchObject({ status: 500 });

    expect(session.getState().status).toBe('signedIn');
    expect(await listLocalWorkouts(account)).toHaveLength(1);
  });

  test('R12: stays signed in while the keychain is locked, and syncs after the unlock', async () => {
    const phone = await setUpPhone();
    phone.controls.secureStorage.setLocked(true);
    const { account, session, controls } = await relaunchPhone(phone);
    controls.foreground.setValue(false);
    await account.store.createWorkout(buildWorkout());
    await expect(account.sync.syncNow()).rejects.toThrow();
    expect(session.getState().status).toBe('signedIn');

    controls.secureStorage.setLocked(false);
    await account.sync.syncNow();

    expect(await listServerWorkouts(phone.server)).toHaveLength(1);
  });

  test('R12: stores fixes that arrive before the account has opened', async () => {
    const phone = await setUpPhone();
    await phone.account.recorder.start();
    await phone.controls.location.run({ durationSec: 10 });
    phone.controls.secureStorage.setLocked(true);
    const sqlite = createSqlJsDatabase(phone.sqlite.takeSnapshot());

    const { controls, session } = launchPhone(phone.server, { sqlite, storage: phone.storage });
    controls.foreground.setValue(false);
    await controls.location.run({ durationSec: 20 });

    const account = await session.restore();
    const fixes = await account?.database.read((sql) => sql.getAll('SELECT * FROM run_fixes'));
    expect(fixes).toHaveLength(31);
  });

  test('ignores and deletes a token that survived a reinstall', async () => {
    const phone = await setUpPhone();
    await AsyncStorage.clear();

    const { session, device } = launchPhone(phone.server, { storage: phone.storage });
    await session.restore();

    expect(session.getState().status).toBe('signedOut');
    expect(await device.secureStorage.getItem('session.token')).toBeNull();
  });

  test('stops tracking when fixes arrive and nobody is signed in', async () => {
    const { device, controls } = launchPhone(createInMemoryApi());
    await device.location.startTracking();

    await controls.location.run({ durationSec: 1 });

    expect(controls.location.getStatus().isTracking).toBe(false);
  });

  test('recovers on retry when the database could not be opened', async () => {
    const phone = await setUpPhone();
    await phone.session.close();
    jest.spyOn(phone.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('cannot open'));
    const { session } = launchPhone(phone.server, phone);
    await new Promise<void>((resolve) => session.subscribe(resolve));
    expect(session.getState().status).toBe('error');

    await session.restore();

    expect(session.getState().status).toBe('signedIn');
  });
});

describe('expiry', () => {
  async function setUpExpiredSession() {
    const phone = await setUpPhone();
    phone.server.expireSessions();
    for (let index = 0; index < 3; index++) await phone.account.store.createWorkout(buildWorkout());
    await expect(phone.account.sync.syncNow()).rejects.toMatchObject({ status: 401 });
    return phone;
  }

  test('asks for sign-in and keeps the queued runs', async () => {
    const { session, account } = await setUpExpiredSession();

    expect(session.getState().status).toBe('expired');
    expect(await account.database.read(getSyncState)).toMatchObject({ pendingCount: 3 });
  });

  test('S2: uploads three queued runs after signing in again', async () => {
    const phone = await setUpExpiredSession();

    const account = await signIn(phone, phone.server, TEST_EMAIL);
    await account.sync.syncNow();

    expect(phone.session.getState().status).toBe('signedIn');
    expect(await listServerWorkouts(phone.server)).toHaveLength(3);
  });

  test('does not upload the queued runs to another account', async () => {
    const phone = await setUpExpiredSession();

    const account = await signIn(phone, phone.server, 'other@example.com');
    await account.sync.syncNow();

    expect(await listServerWorkouts(phone.server, 'other@example.com')).toEqual([]);
  });

  test('ignores a 401 for the old token that arrives after signing in again', async () => {
    const phone = await setUpPhone();
    jest.spyOn(phone.device, 'fetch').mockImplementationOnce(async () => {
      await signIn(phone, phone.server, TEST_EMAIL);
      return new Response(null, { status: 401 });
    });

    await expect(phone.account.api.GET('/me')).rejects.toMatchObject({ status: 401 });

    expect(phone.session.getState().status).toBe('signedIn');
  });

  test('can be postponed', async () => {
    const { session } = await setUpExpiredSession();

    session.postponeSignIn();

    expect(session.getState().status).toBe('signedIn');
  });

  test('waits until the run is saved', async () => {
    const { account, controls, server, session } = await setUpPhone();
    await account.recorder.start();
    await controls.location.run({ durationSec: 90 });
    server.expireSessions();
    await expect(account.sync.syncNow()).rejects.toMatchObject({ status: 401 });
    expect(session.getState().status).toBe('signedIn');

    await account.recorder.finish();
    await account.recorder.save();
    await new Promise((resolve) => setTimeout(resolve));

    expect(session.getState().status).toBe('expired');
  });
});
