import { act, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '../dev/inMemoryApi';
import { buildPoints, buildRoute, buildWorkout } from '../test/records';
import { renderAccountHook } from '../test/renderAccountHook';
import { createSignedInPhone, type SignedInPhone } from '../test/testPhone';
import { useTrack } from './useTrack';
import { useWorkout, useWorkouts } from './useWorkouts';

const TIMEOUT = { timeout: 15_000 };

function renderOnPhone<Result extends object>(phone: SignedInPhone, useResult: () => Result) {
  // Spreading subscribes to every property of a query result.
  const { result } = renderAccountHook(phone, () => ({ ...useResult() }));
  return {
    result,
    waitForResult: (expected: object) =>
      waitFor(() => expect(result.current).toMatchObject(expected), TIMEOUT),
  };
}

describe('workout queries', () => {
  test('show a workout as pending at once and as synced after a reconnect', async () => {
    const phone = await createSignedInPhone(createInMemoryApi());
    phone.controls.network.setValue(false);
    const { waitForResult } = renderOnPhone(phone, () => useWorkouts('all'));
    await waitForResult({ data: [] });

    await act(() => phone.account.store.createWorkout(buildWorkout()));
    await waitForResult({ data: [{ syncStatus: 'pending' }] });
    phone.controls.network.setValue(true);

    await waitForResult({ data: [{ syncStatus: 'synced' }] });
  });

  test("show another phone's workout after a pull", async () => {
    const phone = await createSignedInPhone(createInMemoryApi());
    const other = await createSignedInPhone(phone.server);
    const { waitForResult } = renderOnPhone(phone, () => useWorkouts('all'));
    await waitForResult({ data: [] });
    await other.account.store.createWorkout(buildWorkout({ notes: 'Elsewhere' }));
    await other.account.sync.syncNow();

    await act(() => phone.account.sync.syncNow());

    await waitForResult({ data: [{ notes: 'Elsewhere' }] });
  });

  test('append the next page until none is left', async () => {
    const phone = await createSignedInPhone(createInMemoryApi());
    phone.controls.network.setValue(false);
    for (let index = 0; index < 41; index++)
      await phone.account.store.createWorkout(buildWorkout());
    const { result, waitForResult } = renderOnPhone(phone, () => useWorkouts('all'));
    await waitForResult({ hasNextPage: true });

    await act(() => result.current.fetchNextPage());

    await waitForResult({ hasNextPage: false });
    expect(new Set(result.current.data?.map(({ id }) => id)).size).toBe(41);
  });

  test('drop a deleted route from its workout', async () => {
    const phone = await createSignedInPhone(createInMemoryApi());
    phone.controls.network.setValue(false);
    const route = buildRoute();
    const workout = buildWorkout({ routeId: route.id });
    await phone.account.store.createRoute(route);
    await phone.account.store.createWorkout(workout);
    const { waitForResult } = renderOnPhone(phone, () => useWorkout(workout.id));
    await waitForResult({ data: { routeId: route.id } });

    await act(() => phone.account.store.deleteRoute(route.id));

    await waitForResult({ data: { routeId: null } });
  });
});

describe('useTrack on a second phone', () => {
  const WORKOUT = buildWorkout({ pointCount: 5_001 });

  /** The first phone has uploaded `chunkCount` of the run's two chunks. */
  async function setUpPhones(chunkCount: number) {
    const first = await createSignedInPhone(createInMemoryApi());
    let uploadCount = 0;
    first.server.setFault(({ method }) =>
      method === 'PUT' && ++uploadCount > chunkCount ? 422 : null,
    );
    await first.account.store.createWorkout(WORKOUT, buildPoints(5_001));
    await first.account.sync.syncNow();
    first.server.setFault(null);
    return { first, second: await createSignedInPhone(first.server) };
  }

  test('keeps downloaded points for offline use', async () => {
    const { second } = await setUpPhones(2);
    await renderOnPhone(second, () => useTrack(WORKOUT)).waitForResult({ status: 'complete' });
    second.controls.network.setValue(false);
    second.queryClient.removeQueries();

    const { result, waitForResult } = renderOnPhone(second, () => useTrack(WORKOUT));

    await waitForResult({ status: 'complete' });
    expect(result.current.points).toHaveLength(5_001);
  });

  test('reports offline and downloads on reconnect', async () => {
    const { second } = await setUpPhones(2);
    second.controls.network.setValue(false);
    const { waitForResult } = renderOnPhone(second, () => useTrack(WORKOUT));
    await waitForResult({ status: 'offline' });

    second.controls.network.setValue(true);

    await waitForResult({ status: 'complete' });
  });

  test('reports an incomplete track until the rest is uploaded', async () => {
    const { first, second } = await setUpPhones(1);
    const { result, waitForResult } = renderOnPhone(second, () => useTrack(WORKOUT));
    await waitForResult({ status: 'incomplete' });
    await first.account.sync.retryFailed();
    await first.account.sync.syncNow();

    result.current.retry();

    await waitForResult({ status: 'complete' });
  });

  test('reports a server error', async () => {
    const { second } = await setUpPhones(2);
    second.server.setFault(() => 500);

    await renderOnPhone(second, () => useTrack(WORKOUT)).waitForResult({ status: 'error' });
  });
});
