import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Workout } from '../domain/models';
import { upsertWorkouts } from '../services/database/workouts';
import { pressButton, pressTab, typeInto } from '../test/interactions';
import { buildWorkout } from '../test/records';
import { renderApp } from '../test/renderApp';
import { createSignedInPhone, listLocalWorkouts } from '../test/testPhone';

// Today is Thursday 14 January 2027.
const RUN = buildWorkout({ startedAtMs: Date.parse('2027-01-12T18:00Z'), beersEarned: 3 });
const ROWING = buildWorkout({
  type: 'rowing',
  startedAtMs: Date.parse('2027-01-13T18:00Z'),
  beersEarned: 1.5,
});

async function openHistory(workouts: Workout[]) {
  const phone = await renderApp({
    prepare: ({ account }) => account.database.write((sql) => upsertWorkouts(sql, workouts)),
  });
  await pressTab('History');
  await screen.findByRole('radio', { name: 'All' });
  return phone;
}

async function requestDelete() {
  const row = await screen.findByRole('button', { name: /Evening run/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('offers to start a run when it is empty', async () => {
  await openHistory([]);
  await screen.findByText('No workouts yet');
  fireEvent.press(screen.getByText('Start run'));
  expect(await screen.findByText('Ready to run')).toBeVisible();
});

test('filters the rows and the weekly total', async () => {
  await openHistory([RUN, ROWING]);
  expect(await screen.findByText('4.5 beers')).toBeVisible();

  fireEvent.press(screen.getByRole('radio', { name: 'Machines' }));
  expect(await screen.findByText('1.5 beers')).toBeVisible();
  expect(screen.queryByText('Evening run')).toBeNull();

  fireEvent.press(screen.getByRole('radio', { name: 'Runs' }));
  expect(await screen.findByText('3.0 beers')).toBeVisible();
  expect(screen.queryByText('Rowing')).toBeNull();
});

test('resets the filter to All when a workout is saved', async () => {
  await openHistory([RUN]);
  fireEvent.press(screen.getByRole('radio', { name: 'Runs' }));
  await pressTab('Home');
  await pressButton('Add workout');
  await typeInto('Duration', '30');

  await pressButton('Save workout');

  expect(await screen.findByRole('radio', { name: 'All' })).toBeChecked();
});

test('deletes through the accessibility action, after confirmation', async () => {
  const { account } = await openHistory([RUN]);
  await requestDelete();
  expect(await listLocalWorkouts(account)).toHaveLength(1);

  await pressButton('Delete workout');
  expect(await screen.findByText('No workouts yet')).toBeVisible();
});

test('says so when a delete cannot be written', async () => {
  const { account, sqlite } = await openHistory([RUN]);
  await requestDelete();
  sqlite.setWriteFailure(true);
  await pressButton('Delete workout');

  expect(await screen.findByText(/Couldn’t delete the workout/)).toBeOnTheScreen();
  expect(await listLocalWorkouts(account)).toHaveLength(1);
});

test('marks a workout as waiting until the phone is online', async () => {
  const { account, controls } = await openHistory([]);
  act(() => controls.network.setValue(false));
  await act(() => account.store.createWorkout(RUN));
  expect(await screen.findByText('Waiting to sync')).toBeVisible();

  act(() => controls.network.setValue(true));
  await waitFor(() => expect(screen.queryByText('Waiting to sync')).toBeNull());
});

test('retries a workout that the server refused', async () => {
  const { account, server } = await openHistory([]);
  server.setFault(({ method }) => (method === 'POST' ? 422 : null));
  await act(() => account.store.createWorkout(RUN));
  await screen.findByText('Couldn’t sync');

  server.setFault(null);
  await pressButton('Retry');
  await waitFor(() => expect(screen.queryByText(/Couldn’t sync|Waiting to sync/)).toBeNull());
});

test("pull to refresh brings in another phone's workout", async () => {
  const { server } = await openHistory([]);
  await screen.findByText('No workouts yet');
  const otherPhone = await createSignedInPhone(server);
  await otherPhone.account.store.createWorkout(ROWING);
  await otherPhone.account.sync.syncNow();
  expect(screen.queryByText('Rowing')).toBeNull();

  for (const control of screen.UNSAFE_getAllByType(RefreshControl)) fireEvent(control, 'refresh');
  expect(await screen.findByText('Rowing')).toBeVisible();
});
