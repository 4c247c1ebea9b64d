import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../test/interactions';
import { renderApp } from '../test/renderApp';

jest.mock('./SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('injected render failure');
  },
}));

test('a run keeps recording while a screen has thrown', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { account, controls } = await renderApp();
  await act(() => account.recorder.start());

  await pressButton('Settings');
  await screen.findByText('Hopmile tripped up');
  await act(() => controls.location.run({ durationSec: 600, speedKmh: 12 }));
  await pressButton('Try again');

  expect(await screen.findByLabelText('Distance: 2.00 km')).toBeVisible();
});
