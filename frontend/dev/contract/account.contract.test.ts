import { createApiClient, getData, type ApiClient } from '../../services/api/client';
import { buildProfile } from '../../test/records';
import { createEmail, requestCode, SERVERS, signUp } from './servers';

const BEER = {
  name: 'Pale Ale',
  brewery: null,
  kcalPerServing: 180,
  servingMl: 330,
  abv: 4.7,
  externalId: null,
};

function acceptInvite(api: ApiClient, code: string) {
  return api.POST('/invites/{code}/accept', { params: { path: { code } } });
}

describe.each(SERVERS)('$name', (server) => {
  const anonymousApi = createApiClient(server);

  test('reports its health', async () => {
    expect(await getData(anonymousApi.GET('/health'))).toEqual({ version: expect.any(String) });
  });

  test('signs up an address in any case and with spaces, without a profile', async () => {
    const email = createEmail();
    const body = { email: ` ${email.toUpperCase()} `, code: await requestCode(server, email) };

    expect(await getData(anonymousApi.POST('/auth/verify', { body }))).toEqual({
      token: expect.any(String),
      account: { id: expect.any(String), email, profile: null, invitedBy: null },
    });
  });

  test('accepts a code once', async () => {
    const email = createEmail();
    const body = { email, code: await requestCode(server, email) };
    await anonymousApi.POST('/auth/verify', { body });

    await expect(anonymousApi.POST('/auth/verify', { body })).rejects.toMatchObject({
      status: 401,
      code: 'invalid_code',
    });
  });

  test('refuses a request without a token', async () => {
    await expect(anonymousApi.GET('/me')).rejects.toMatchObject({
      status: 401,
      code: 'unauthorized',
      field: null,
    });
  });

  test.each(['/auth/session', '/me'] as const)(
    'refuses the token after DELETE %s',
    async (path) => {
      const api = await signUp(server);

      await api.DELETE(path);

      await expect(api.GET('/me')).rejects.toMatchObject({ status: 401 });
    },
  );

  test('returns a profile as it was sent', async () => {
    const api = await signUp(server);
    const profile = buildProfile({ weightKg: 79.83225712, heightCm: 177.8, favouriteBeer: BEER });

    await api.PUT('/me', { body: profile });

    expect((await getData(api.GET('/me'))).profile).toEqual(profile);
  });

  test('patches only the profile fields that were sent, null included', async () => {
    const api = await signUp(server);
    await api.PUT('/me', { body: buildProfile({ favouriteBeer: BEER, displayName: 'Sam' }) });

    const account = await getData(api.PATCH('/me', { body: { units: 'mi', favouriteBeer: null } }));

    expect(account.profile).toEqual(buildProfile({ units: 'mi', displayName: 'Sam' }));
  });

  test('refuses to patch a missing profile', async () => {
    const api = await signUp(server);

    await expect(api.PATCH('/me', { body: { units: 'mi' } })).rejects.toMatchObject({
      status: 409,
      code: 'profile_missing',
    });
  });

  test('counts an invite once however often it is accepted', async () => {
    const [inviter, invitee] = [await signUp(server), await signUp(server)];
    const { code } = await getData(inviter.POST('/invites'));

    await acceptInvite(invitee, code);
    await acceptInvite(invitee, code.toLowerCase());

    expect(await getData(invitee.GET('/me'))).toMatchObject({ invitedBy: code });
    expect(await getData(inviter.POST('/invites'))).toEqual({
      code,
      url: expect.stringMatching(`/invite/${code}$`),
      acceptedCount: 1,
    });
  });

  test('refuses an unknown invite', async () => {
    await expect(acceptInvite(await signUp(server), 'ZZZZZZZZ')).rejects.toMatchObject({
      status: 404,
      code: 'invite_not_found',
    });
  });

  test("refuses the user's own invite", async () => {
    const api = await signUp(server);
    const { code } = await getData(api.POST('/invites'));

    await expect(acceptInvite(api, code)).rejects.toMatchObject({
      status: 409,
      code: 'own_invite',
    });
  });

  test('refuses a second invite', async () => {
    const invitee = await signUp(server);
    const createInvite = async () => (await getData((await signUp(server)).POST('/invites'))).code;
    await acceptInvite(invitee, await createInvite());

    await expect(acceptInvite(invitee, await createInvite())).rejects.toMatchObject({
      status: 409,
      code: 'invite_already_accepted',
    });
  });
});
