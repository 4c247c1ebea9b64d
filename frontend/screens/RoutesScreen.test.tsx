import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { pressButton, pressTab, typeInto } from '../test/interactions';
import { buildRoute, buildWorkout } from '../test/records';
import { renderApp } from '../test/renderApp';
import { listLocalWorkouts } from '../test/testPhone';

const ROUTE = buildRoute({ name: 'River loop', distanceM: 5250 });

async function openRoutes() {
  const phone = await renderApp({
    async prepare({ account }) {
      await account.store.createRoute(ROUTE);
      await account.store.createWorkout(buildWorkout({ routeId: ROUTE.id }));
    },
  });
  await pressTab('Routes');
  await screen.findByText('River loop');
  return phone;
}

async function typeNewName(name: string) {
  await pressButton('More for River loop');
  await pressButton('Rename');
  await typeInto('Route name', name);
}

test('shows the distance and the beers that a route is worth', async () => {
  await openRoutes();
  expect(screen.getByText('5.25 km')).toBeVisible();
  // 11 MET x 1.05 x 80 kg x 0.525 h = 485 kcal.
  expect(screen.getByText('Worth about 3 beers')).toBeVisible();
});

test('opens Run setup with the route chosen', async () => {
  await openRoutes();
  await pressButton('Run this route: River loop');
  expect(await screen.findByText('5.25 km · about 3 beers')).toBeVisible();
});

test('renames a route, counting an emoji as one character', async () => {
  await openRoutes();
  await typeNewName(` ${'🍺'.repeat(40)} `);
  await pressButton('Save name');
  expect(await screen.findByRole('button', { name: `More for ${'🍺'.repeat(40)}` })).toBeVisible();
});

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
])('refuses the name %j', async (name, message) => {
  await openRoutes();
  await typeNewName(name);
  await pressButton('Save name');
  expect(await screen.findByText(message)).toBeVisible();
});

test('keeps the typed name when the save fails', async () => {
  const { sqlite } = await openRoutes();
  await typeNewName('Canal loop');
  sqlite.setWriteFailure(true);
  await pressButton('Save name');
  expect(await screen.findByText(/Couldn’t save the route/)).toBeVisible();
  expect(screen.getByDisplayValue('Canal loop')).toBeVisible();
});

test('keeps the typed name when the sheet is dismissed', async () => {
  await openRoutes();
  await typeNewName('Canal loop');
  await pressButton('Dismiss');
  await pressButton('More for River loop');
  await pressButton('Rename');
  expect(screen.getByDisplayValue('Canal loop')).toBeVisible();
});

test('deletes a route and keeps the workout that followed it', async () => {
  const { account } = await openRoutes();
  await pressButton('More for River loop');
  await pressButton('Delete');
  await pressButton('Delete route');
  expect(await screen.findByText('No routes yet')).toBeVisible();
  expect(await listLocalWorkouts(account)).toMatchObject([{ routeId: null, distanceM: 5250 }]);
});

test('exports a route as GPX', async () => {
  const { controls } = await openRoutes();
  await pressButton('More for River loop');
  await pressButton('Export GPX');
  await waitFor(() => expect(screen.queryByText('Export GPX')).toBeNull());

  const files = controls.sharing.getFiles();
  expect(files.map(({ fileName, content }) => [fileName, strFromU8(content)])).toEqual([
    ['route-River-loop.gpx', expect.stringContaining('<trkpt lat="51.5')],
  ]);
});
