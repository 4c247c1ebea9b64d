import { createInMemoryApi } from '../../dev/inMemoryApi';
import { buildWorkout } from '../../test/records';
import { createSignedInPhone, listLocalWorkouts, relaunchPhone } from '../../test/testPhone';
import { ApiError } from '../api/apiError';
import { calculateRetryDelayMs } from './retryDelay';

const HOUR_MS = 3_600_000;

async function setUpPhone() {
  const phone = await createSignedInPhone(createInMemoryApi());
  jest.useFakeTimers();
  phone.server.requests.length = 0;
  return phone;
}

/** A phone with one workout whose upload has failed once. Delays have no jitter. */
async function setUpOutage() {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const phone = await setUpPhone();
  phone.server.setFault(() => 503);
  await phone.account.store.createWorkout(buildWorkout());
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('uploads after a local write', async () => {
  const { account } = await setUpPhone();

  await account.store.createWorkout(buildWorkout());
  await jest.advanceTimersByTimeAsync(0);

  expect(await listLocalWorkouts(account)).toMatchObject([{ syncStatus: 'synced' }]);
});

test('does not poll when everything is synced', async () => {
  const { server } = await setUpPhone();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(server.requests).toEqual([]);
});

test('doubles the delay between attempts', async () => {
  const { server } = await setUpOutage();

  // Attempts at 0, 2, 6 and 14 s.
  await jest.advanceTimersByTimeAsync(13_900);
  expect(server.requests).toHaveLength(3);
  await jest.advanceTimersByTimeAsync(200);
  expect(server.requests).toHaveLength(4);
});

test('uploads by itself when the server recovers', async () => {
  const { server, account } = await setUpOutage();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  server.setFault(null);
  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(await listLocalWorkouts(account)).toMatchObject([{ syncStatus: 'synced' }]);
});

test.each(['network', 'foreground'] as const)(
  'cuts the delay short when the %s returns',
  async (signalName) => {
    const { server, account, controls } = await setUpOutage();
    controls[signalName].setValue(false);
    server.setFault(null);

    controls[signalName].setValue(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(await listLocalWorkouts(account)).toMatchObject([{ syncStatus: 'synced' }]);
  },
);

test('uploads at launch', async () => {
  const phone = await setUpOutage();
  phone.server.setFault(null);

  const { account } = await relaunchPhone(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(await listLocalWorkouts(account)).toMatchObject([{ syncStatus: 'synced' }]);
});

test('sends one request at a time while the server hangs, and still saves', async () => {
  const { server, account } = await setUpPhone();
  server.setFault(() => 'hang');

  for (let index = 0; index < 3; index++) await account.store.createWorkout(buildWorkout());
  await jest.advanceTimersByTimeAsync(14_000);

  expect(server.requests).toHaveLength(1);
  expect(await listLocalWorkouts(account)).toHaveLength(3);
});

test('stops retrying after sign-out', async () => {
  const { server, session } = await setUpOutage();
  await session.signOut();
  await jest.advanceTimersByTimeAsync(0);
  server.requests.length = 0;

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(server.requests).toEqual([]);
});

test('waits at least as long as Retry-After', () => {
  const error = new ApiError({ status: 429, code: 'rate_limited', message: '', retryAfterSec: 90 });

  expect(calculateRetryDelayMs(1, error)).toBe(90_000);
});

test('shortens the delay by up to half at random', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(calculateRetryDelayMs(3, new Error('failed'))).toBe(4_000);
});
