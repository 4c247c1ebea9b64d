import type { Account } from '../services/session/account';
import { createRequiredContext } from './createRequiredContext';

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
