import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { AccountContext } from '../contexts/AccountContext';
import { ServicesContext } from '../contexts/ServicesContext';
import type { SignedInPhone } from './testPhone';

/** Renders a hook under the phone's services and account, without loading any screen. */
export function renderAccountHook<Result>(phone: SignedInPhone, useHook: () => Result) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={phone}>
      <AccountContext value={phone.account}>
        <QueryClientProvider client={phone.queryClient}>{children}</QueryClientProvider>
      </AccountContext>
    </ServicesContext>
  );
  return renderHook(useHook, { wrapper });
}
