import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import type { InMemoryApi } from '../dev/inMemoryApi';
import { createApiClient, getData } from '../services/api/client';
import { pressButton, typeInto } from '../test/interactions';
import { renderApp, renderSignedOutApp } from '../test/renderApp';
import { TEST_EMAIL } from '../test/testPhone';

/** Another user on `server`, with an invite. */
async function createInviter(server: InMemoryApi, email = 'friend@example.com') {
  const transport = { apiUrl: 'http://localhost', fetch: server.fetch };
  const publicApi = createApiClient(transport);
  await publicApi.POST('/auth/request-code', { body: { email } });
  const body = { email, code: server.getSignInCode(email) };
  const { token } = await getData(publicApi.POST('/auth/verify', { body }));
  const api = createApiClient(transport, { getToken: async () => token, onRejected: jest.fn() });
  const getInvite = () => getData(api.POST('/invites'));
  const { code } = await getInvite();
  return { code, getAcceptedCount: async () => (await getInvite()).acceptedCount };
}

const addLinkListener = jest.spyOn(Linking, 'addEventListener');

function openLink(url: string): void {
  act(() => addLinkListener.mock.lastCall?.[1]({ url }));
}

async function openInviteScreen() {
  const app = await renderApp();
  await pressButton(/Invite a friend/);
  await screen.findByText('No friends have joined yet');
  return app;
}

function enterCode(text: string): void {
  fireEvent.changeText(screen.getByLabelText('A friend’s invite code'), text);
}

describe('the screen', () => {
  it('shares a message with the link and the code', async () => {
    const { account, controls } = await openInviteScreen();
    const { url, code } = await getData(account.api.POST('/invites'));

    await pressButton('Share invite');

    expect(controls.sharing.getTexts()).toEqual([
      `Join me on Hopmile and see what your run is worth: ${url}\nMy invite code is ${code}.`,
    ]);
  });

  it('loads by itself when the connection returns', async () => {
    const { controls } = await renderApp({
      prepare: (phone) => phone.controls.network.setValue(false),
    });
    await pressButton(/Invite a friend/);
    await screen.findByText(/Your invite will appear here/);

    act(() => controls.network.setValue(true));

    expect(await screen.findByText('Your invite code')).toBeOnTheScreen();
  });
});

describe('a typed code', () => {
  it('is accepted in lower case with spaces', async () => {
    const inviter = await createInviter((await openInviteScreen()).server);

    enterCode(` ${inviter.code.slice(0, 4)} ${inviter.code.slice(4)}`.toLowerCase());

    expect(await screen.findByText(/Invite accepted/)).toBeOnTheScreen();
    expect(await inviter.getAcceptedCount()).toBe(1);
  });

  it('is refused politely when it is the user’s own', async () => {
    const { account } = await openInviteScreen();

    enterCode((await getData(account.api.POST('/invites'))).url);

    expect(await screen.findByText(/That’s your own invite/)).toBeOnTheScreen();
  });

  it('is reported as incomplete only once the field loses focus', async () => {
    await openInviteScreen();

    enterCode('ABC');
    expect(screen.queryByText(/8 letters and digits/)).not.toBeOnTheScreen();
    fireEvent(screen.getByLabelText('A friend’s invite code'), 'blur');

    expect(screen.getByText('An invite code has 8 letters and digits.')).toBeOnTheScreen();
  });

  it('is kept while offline and accepted on reconnection', async () => {
    const { server, controls } = await openInviteScreen();
    const inviter = await createInviter(server);
    act(() => controls.network.setValue(false));
    enterCode(inviter.code);
    await screen.findByText(/Code saved/);

    act(() => controls.network.setValue(true));

    await screen.findByText(/Invite accepted/);
    expect(await inviter.getAcceptedCount()).toBe(1);
  });

  it('does not block onboarding when it is unknown', async () => {
    await renderApp({ profile: null });
    fireEvent.changeText(screen.getByLabelText(/^Weight/), '80');
    fireEvent.changeText(screen.getByLabelText(/^Height/), '180');
    fireEvent.changeText(screen.getByLabelText(/^Age/), '34');
    await userEvent.press(screen.getByText('Female'));
    await pressButton('Continue');
    await pressButton('Skip for now');
    enterCode('ZZZZ9999');
    await screen.findByText(/We couldn’t find that invite/);

    await pressButton('Continue');

    expect(await screen.findByText('Earned this week')).toBeOnTheScreen();
  });
});

describe('a link', () => {
  it('is accepted after sign-in', async () => {
    const { server } = await renderSignedOutApp();
    const inviter = await createInviter(server);
    openLink(`hopmile://invite/${inviter.code}`);
    await screen.findByText('You’re invited');

    await typeInto('Email', TEST_EMAIL);
    await pressButton('Sign in');
    await screen.findByLabelText('6-digit code');
    await typeInto('6-digit code', server.getSignInCode(TEST_EMAIL));

    expect(await screen.findByText(/Invite accepted/)).toBeOnTheScreen();
    expect(await inviter.getAcceptedCount()).toBe(1);
  });

  it('is refused politely when another invite was accepted before', async () => {
    const { server } = await renderApp();
    const firstInviter = await createInviter(server);
    const secondInviter = await createInviter(server, 'second@example.com');
    openLink(`https://hopmile.example/invite/${firstInviter.code}`);
    await screen.findByText(/Invite accepted/);

    openLink(`https://hopmile.example/invite/${secondInviter.code}`);

    expect(await screen.findByText(/You’ve already accepted an invite/)).toBeOnTheScreen();
    expect(await secondInviter.getAcceptedCount()).toBe(0);
  });

  it('is refused without a request when its code is cut short', async () => {
    const { server } = await renderApp();

    openLink('https://hopmile.example/invite/ABC');

    expect(await screen.findByText(/We couldn’t find that invite/)).toBeOnTheScreen();
    expect(server.requests.filter(({ path }) => path.startsWith('/invites'))).toEqual([]);
  });
});
