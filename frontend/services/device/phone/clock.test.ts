import { phoneClock } from './clock';

jest.mock('expo', () => ({
  requireNativeModule: (name: string) => ({ Uptime: { getUptimeMs: () => 1234.5 } })[name],
}));

test('reads the uptime from the native module', () => {
  expect(phoneClock.getUptimeMs()).toBe(1234.5);
});
