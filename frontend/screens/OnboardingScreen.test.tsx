import { fireEvent, screen } from '@testing-library/react-native';

import { getProfile } from '../services/database/profile';
import { pressButton, typeInto, waitForTabTransition } from '../test/interactions';
import { renderApp } from '../test/renderApp';

async function completeBodyStep() {
  await typeInto('Weight', '72,5');
  await typeInto('Height', '170');
  await typeInto('Age', '34');
  fireEvent.press(screen.getByRole('radio', { name: 'Female' }));
  await pressButton('Continue');
  await screen.findByText('Step 2 of 3');
}

test('stores the answers of all three steps', async () => {
  const { account } = await renderApp({ profile: null });

  await completeBodyStep();
  fireEvent.press(screen.getByRole('radio', { name: 'Miles' }));
  await pressButton('Skip for now');
  await pressButton('Not now');
  await screen.findByText('Earned this week');
  await waitForTabTransition();

  expect(await account.database.read(getProfile)).toMatchObject({
    weightKg: 72.5,
    heightCm: 170,
    birthYear: 1993,
    sex: 'female',
    units: 'mi',
    favouriteBeer: null,
    backgroundTracking: true,
    autoPause: false,
  });
});

test('requires every body detail', async () => {
  await renderApp({ profile: null });

  await pressButton('Continue');

  expect(await screen.findAllByRole('alert')).toHaveLength(4);
});

test('keeps the body details when the user goes back', async () => {
  await renderApp({ profile: null });
  await completeBodyStep();

  await pressButton('Back');

  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('72,5');
});

test('reaches Home when the permissions are refused', async () => {
  const { controls } = await renderApp({ profile: null });
  controls.location.setPermission('undetermined');
  controls.location.setPromptAnswer('denied');
  controls.health.setPromptAnswer('denied');

  await completeBodyStep();
  await pressButton('Skip for now');
  await pressButton('Continue');

  expect(await screen.findByText('Earned this week')).toBeVisible();
  expect(controls.health.getStatus().permission).toBe('denied');
});
