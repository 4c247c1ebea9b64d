import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ServicesContext } from '../contexts/ServicesContext';
import { createStandInServices } from '../dev/standIns';
import { createSqlJsDatabase } from '../dev/standIns/sqlJsDatabase';
import type { AppServices } from '../services/createAppServices';
import type { HealthPermission } from '../services/device/health';
import { useLiveHeartRate } from './useLiveHeartRate';

let mockIsFocused = true;
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockIsFocused }));

beforeEach(() => {
  mockIsFocused = true;
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function renderWithSample(permission: HealthPermission = 'granted') {
  const { device, controls } = createStandInServices({ database: createSqlJsDatabase(), fetch });
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  controls.health.setPermission(permission);
  controls.health.addHeartRate([{ timestampMs: controls.clock.getNowMs(), bpm: 152 }]);

  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={{ device } as AppServices}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const hook = renderHook(useLiveHeartRate, { wrapper });

  async function advanceSeconds(durationSec: number) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
      controls.clock.advance(1000);
      await act(() => jest.advanceTimersByTimeAsync(1000));
    }
  }
  await advanceSeconds(2);
  return { ...hook, health: controls.health, advanceSeconds };
}

it('shows a fresh sample and hides it once it is stale', async () => {
  const { result, advanceSeconds } = await renderWithSample();
  expect(result.current).toBe(152);

  await advanceSeconds(65);

  expect(result.current).toBeNull();
});

it('hides a stale sample while reads fail', async () => {
  const { result, health, advanceSeconds } = await renderWithSample();
  health.setFailure('read');

  await advanceSeconds(65);

  expect(result.current).toBeNull();
});

it('reads nothing while access is denied', async () => {
  const { health } = await renderWithSample('denied');

  expect(health.getStatus().heartRateReadCount).toBe(0);
});

it('stops reading when its screen is covered', async () => {
  const { rerender, health, advanceSeconds } = await renderWithSample();
  mockIsFocused = false;
  rerender(undefined);

  await advanceSeconds(30);

  expect(health.getStatus().heartRateReadCount).toBe(1);
});
