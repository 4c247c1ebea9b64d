import type { InMemoryApi } from '../dev/inMemoryApi';
import type { AppServices } from '../services/createAppServices';
import type { Account } from '../services/session/account';

/** Signs in with an emailed code. A new account has no profile yet. */
export async function signIn(
  { session }: AppServices,
  server: InMemoryApi,
  email: string,
): Promise<Account> {
  await session.requestCode(email);
  await session.verifyCode(email, server.getSignInCode(email));
  const account = await session.restore();
  if (!account) throw new Error(`${email} is not signed in`);
  return account;
}
