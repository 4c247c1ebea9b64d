import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, typeInto } from '../test/interactions';
import { renderApp, renderSignedOutApp } from '../test/renderApp';
import { TEST_EMAIL } from '../test/testPhone';

async function submitEmail(email: string) {
  await typeInto('Email', email);
  await pressButton('Sign in');
}

async function enterCode(getText: () => string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), getText());
}

test('signs in with an address typed with spaces and capitals', async () => {
  const { server } = await renderSignedOutApp();

  await submitEmail(' Runner@Example.com ');
  await enterCode(() => server.getSignInCode(TEST_EMAIL));

  expect(await screen.findByText('A little about you')).toBeVisible();
});

test('finds the code in a pasted sentence', async () => {
  const { server } = await renderSignedOutApp();

  await submitEmail(TEST_EMAIL);
  await enterCode(() => `Valid for 10 minutes: ${server.getSignInCode(TEST_EMAIL)}.`);

  expect(await screen.findByText('A little about you')).toBeVisible();
});

test('shows an error under an incomplete address', async () => {
  await renderSignedOutApp();

  await submitEmail('runner@example');

  expect(await screen.findByText('Enter an email address, like you@example.com.')).toBeVisible();
});

test('stays on Sign-in with a toast when the code is wrong', async () => {
  const { server } = await renderSignedOutApp();

  await submitEmail(TEST_EMAIL);
  await enterCode(() => (server.getSignInCode(TEST_EMAIL) === '111111' ? '222222' : '111111'));

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toBeVisible();
});

test('says that the server is unreachable when offline', async () => {
  const { controls } = await renderSignedOutApp();
  act(() => controls.network.setValue(false));

  await submitEmail(TEST_EMAIL);

  expect(await screen.findByText(/Can’t reach Hopmile/)).toBeOnTheScreen();
});

test('keeps the address when the user goes back to change it', async () => {
  await renderSignedOutApp();
  await submitEmail(TEST_EMAIL);

  await pressButton('Change email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
});

test('keeps a half-filled form while an expired session asks for sign-in', async () => {
  const { server, account } = await renderApp();
  await pressButton('Add workout');
  await typeInto('Duration', '45');

  server.expireSessions();
  act(() => account.sync.requestSync());
  await pressButton('Not now');

  expect(await screen.findByLabelText('Duration')).toHaveDisplayValue('45');
});
