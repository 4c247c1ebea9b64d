import { act, screen } from '@testing-library/react-native';

import { phonePush } from '../services/device/phone/push';
import { renderApp } from '../test/renderApp';

it('shows a push message as a toast', async () => {
  const { controls } = await renderApp();

  act(() => controls.push.emit({ title: 'A friend joined', body: 'Your invite was accepted.' }));

  expect(await screen.findByText('A friend joined')).toBeOnTheScreen();
  expect(screen.getByText('Your invite was accepted.')).toBeOnTheScreen();
});

it('registers no token on a phone', async () => {
  expect(await phonePush.register()).toBeNull();
});
