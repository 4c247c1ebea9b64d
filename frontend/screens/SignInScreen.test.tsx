import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, renderSignedOutApp, TEST_EMAIL } from '../test/renderApp';

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

async function enterCode(getText: () => string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), getText());
}

test('signs in with an address typed with spaces and capitals', async () => {
  const { server } = await renderSignedOutApp();

  submitEmail(' Runner@Example.com ');
  await enterCode(() => server.getSignInCode(TEST_EMAIL));

  expect(await screen.findByText('A little about you')).toBeVisible();
});

test('finds the code in a pasted sentence', async () => {
  const { server } = await renderSignedOutApp();

  submitEmail(TEST_EMAIL);
  await enterCode(() => `Valid for 10 minutes: ${server.getSignInCode(TEST_EMAIL)}.`);

  expect(await screen.findByText('A little about you')).toBeVisible();
});

test('shows an error under an incomplete address', async () => {
  await renderSignedOutApp();

  submitEmail('runner@example');

  expect(await screen.findByText('Enter an email address, like you@example.com.')).toBeVisible();
});

test('stays on Sign-in with a toast when the code is wrong', async () => {
  const { server } = await renderSignedOutApp();

  submitEmail(TEST_EMAIL);
  await enterCode(() => (server.getSignInCode(TEST_EMAIL) === '111111' ? '222222' : '111111'));

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toBeVisible();
});

test('says that the server is unreachable when offline', async () => {
  const { controls } = await renderSignedOutApp();
  act(() => controls.network.setValue(false));

  submitEmail(TEST_EMAIL);

  expect(await screen.findByText(/Can’t reach Hopmile/)).toBeOnTheScreen();
});

test('keeps the address when the user goes back to change it', async () => {
  await renderSignedOutApp();
  submitEmail(TEST_EMAIL);

  fireEvent.press(await screen.findByRole('button', { name: 'Change email' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
});

test('keeps a half-filled form while an expired session asks for sign-in', async () => {
  const { server, account } = await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Add workout' }));
  fireEvent.changeText(await screen.findByLabelText('Duration'), '45');

  server.expireSessions();
  act(() => account.sync.requestSync());
  fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));

  expect(await screen.findByLabelText('Duration')).toHaveDisplayValue('45');
});
