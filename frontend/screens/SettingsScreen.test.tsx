import { act, fireEvent, screen } from '@testing-library/react-native';

import { getProfile } from '../services/database/profile';
import { pressButton, typeInto } from '../test/interactions';
import { buildWorkout } from '../test/records';
import { renderApp } from '../test/renderApp';

test('saves a new weight', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/Your details/);

  await typeInto('Weight', '77,5');
  await pressButton('Save');

  expect(await screen.findByText('77.5 kg · 180 cm · 37 years')).toBeVisible();
});

test('a Personalised estimate changes the calories of a new workout', async () => {
  await renderApp();
  await pressButton('Settings');

  fireEvent.press(await screen.findByRole('radio', { name: 'Personalised' }));
  await screen.findByText('Also uses your height, age and sex.');
  await pressButton('Back');
  await pressButton('Add workout');
  await typeInto('Duration', '30');

  // Harris-Benedict gives 1,817 kcal a day, so 378 kcal is multiplied by 1.11.
  expect(await screen.findByText('419 kcal earns')).toBeVisible();
});

test.each([
  ['Background tracking', { backgroundTracking: false }],
  ['Voice cues', { voiceCues: true }],
  ['Auto-pause', { autoPause: true }],
])('stores the %s switch', async (name, expectedChange) => {
  const { account } = await renderApp();
  await pressButton('Settings');

  fireEvent.press(await screen.findByRole('switch', { name }));
  await screen.findByRole('switch', { name, checked: Object.values(expectedChange)[0] });

  expect(await account.database.read(getProfile)).toMatchObject(expectedChange);
});

test('asks before signing out with an unsynced workout', async () => {
  await renderApp({
    async prepare({ account, controls }) {
      await account.sync.syncNow();
      controls.network.setValue(false);
      await account.store.createWorkout(buildWorkout());
    },
  });
  await pressButton('Settings');

  await pressButton(/Sign out/);

  expect(await screen.findByText(/This phone holds 1 unsynced change\./)).toBeVisible();
});

test('does not offer to sign out during a run', async () => {
  const { account } = await renderApp();
  await pressButton('Settings');

  await act(() => account.recorder.start());

  expect(await screen.findByText('Save or discard your run to sign out.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Sign out/ })).toBeNull();
});

test('needs a connection to delete the account', async () => {
  await renderApp({ prepare: ({ controls }) => controls.network.setValue(false) });
  await pressButton('Settings');

  await pressButton('Delete account');

  expect(
    await screen.findByText('You need a connection to delete your account.'),
  ).toBeOnTheScreen();
});
