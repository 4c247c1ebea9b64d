/** Three phones edit one account while requests and responses are dropped. */

import fc from 'fast-check';

import { createInMemoryApi, type Fault } from '../../dev/inMemoryApi';
import { buildPoints, buildRoute, buildWorkout } from '../../test/records';
import { createSignedInPhone, listLocalWorkouts, type SignedInPhone } from '../../test/testPhone';
import { getProfile } from '../database/profile';
import { listRoutes } from '../database/routes';
import type { Account } from '../session/account';
import { loadTrack } from './loadTrack';

const ACTIONS = [
  'createWorkout',
  'editWorkout',
  'editNotes',
  'deleteWorkout',
  'createRoute',
  'renameRoute',
  'deleteRoute',
  'editProfile',
  'toggleNetwork',
  'sync',
] as const;

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  action: fc.constantFrom(...ACTIONS, 'createWorkout', 'editWorkout', 'editNotes', 'sync'),
  targetIndex: fc.nat(),
});
const faultArbitrary = fc.constantFrom<Fault | null>(
  'dropRequest',
  'dropResponse',
  503,
  ...Array<null>(7).fill(null),
);

/** Each phone owns one field, so that every edit must survive. All of them also write the notes. */
const OWN_WORKOUT_FIELDS = ['distanceM', 'calories', 'avgHr'] as const;
const OWN_PROFILE_FIELDS = ['weightKg', 'heightCm', 'birthYear'] as const;

interface Step {
  phoneIndex: number;
  action: (typeof ACTIONS)[number];
  targetIndex: number;
}

interface ExpectedData {
  workouts: Map<string, object>;
  routeIds: Set<string>;
  profile: object;
}

async function runStep(phone: SignedInPhone, step: Step, value: number, expected: ExpectedData) {
  const { account, controls } = phone;
  const { store } = account;
  const workouts = await listLocalWorkouts(account);
  const routes = await account.database.read(listRoutes);
  const workout = workouts[step.targetIndex % workouts.length];
  const route = routes[step.targetIndex % routes.length];

  if (step.action === 'createWorkout') {
    const created = buildWorkout({ routeId: route?.id ?? null });
    await store.createWorkout(created, buildPoints(3));
    expected.workouts.set(created.id, {});
  } else if (step.action === 'editWorkout' && workout) {
    const changes = { [String(OWN_WORKOUT_FIELDS[step.phoneIndex])]: value };
    // A pass in the background may have pulled its deletion, which `expected` already has.
    await Promise.allSettled([store.updateWorkout(workout.id, changes)]);
    Object.assign(expected.workouts.get(workout.id) ?? {}, changes);
  } else if (step.action === 'editNotes' && workout) {
    await Promise.allSettled([store.updateWorkout(workout.id, { notes: `Notes ${value}` })]);
  } else if (step.action === 'deleteWorkout' && workout) {
    await store.deleteWorkout(workout.id);
    expected.workouts.delete(workout.id);
  } else if (step.action === 'createRoute') {
    const created = buildRoute();
    await store.createRoute(created);
    expected.routeIds.add(created.id);
  } else if (step.action === 'renameRoute' && route) {
    await Promise.allSettled([store.renameRoute(route.id, `Route ${value}`)]);
  } else if (step.action === 'deleteRoute' && route) {
    await store.deleteRoute(route.id);
    expected.routeIds.delete(route.id);
  } else if (step.action === 'editProfile') {
    const changes = { [String(OWN_PROFILE_FIELDS[step.phoneIndex])]: value };
    await store.updateProfile(changes);
    Object.assign(expected.profile, changes);
  } else if (step.action === 'toggleNetwork') {
    controls.network.setValue(!controls.network.getValue());
  } else {
    await Promise.allSettled([account.sync.syncNow()]);
  }
}

async function readData(account: Account) {
  const workouts = await listLocalWorkouts(account);
  return {
    workouts,
    tracks: await Promise.all(workouts.map((workout) => loadTrack(account, workout))),
    routes: await account.database.read(listRoutes),
    profile: await account.database.read(getProfile),
  };
}

async function checkConvergence(steps: Step[], faults: (Fault | null)[]) {
  const server = createInMemoryApi();
  const phones = [];
  for (let index = 0; index < 3; index++) phones.push(await createSignedInPhone(server));
  const expected: ExpectedData = { workouts: new Map(), routeIds: new Set(), profile: {} };

  server.setFault(() => faults[server.requests.length % faults.length] ?? null);
  for (const [stepIndex, step] of steps.entries()) {
    const phone = phones[step.phoneIndex];
    if (phone) await runStep(phone, step, 100 + stepIndex, expected);
  }
  server.setFault(null);
  for (const { controls } of phones) controls.network.setValue(true);
  for (const { account } of [...phones, ...phones]) await account.sync.syncNow();

  const newPhone = await createSignedInPhone(server);
  const data = await readData(newPhone.account);
  for (const { account } of phones) expect(await readData(account)).toEqual(data);
  expect(data.workouts.map(({ id }) => id).sort()).toEqual([...expected.workouts.keys()].sort());
  for (const workout of data.workouts) {
    expect(workout).toMatchObject({ ...expected.workouts.get(workout.id), syncStatus: 'synced' });
  }
  for (const track of data.tracks) expect(track.points).toEqual(buildPoints(3));
  expect(data.routes.map(({ id }) => id).sort()).toEqual([...expected.routeIds].sort());
  expect(data.profile).toMatchObject(expected.profile);

  for (const { session } of [...phones, newPhone]) await session.close();
}

test('ends with the same data everywhere, with nothing lost or doubled', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 60, maxLength: 80 }),
      fc.array(faultArbitrary, { minLength: 20, maxLength: 60 }),
      checkConvergence,
    ),
    { seed: 2027, numRuns: 10, endOnFailure: true },
  );
});
