import { act } from '@testing-library/react-native';

import { createInMemoryApi } from '../dev/inMemoryApi';
import { renderAccountHook } from '../test/renderAccountHook';
import { createSignedInPhone } from '../test/testPhone';
import { useRecorderState } from './useRecorderState';

/** Runs for 60 s at 3 m/s with the app in the background. */
async function recordInBackground() {
  const phone = await createSignedInPhone(createInMemoryApi());
  const { foreground, location } = phone.controls;
  await phone.account.recorder.start();
  const { result } = renderAccountHook(phone, () =>
    useRecorderState((state) => state.liveRun?.totals.distanceM),
  );
  await act(async () => foreground.setValue(false));
  await act(() => location.run({ durationSec: 60, speedKmh: 10.8 }));
  return { result, foreground };
}

test('does not render while the app is in the background', async () => {
  const { result } = await recordInBackground();

  expect(result.current).toBe(0);
});

test('shows the current state when the app returns', async () => {
  const { result, foreground } = await recordInBackground();

  await act(async () => foreground.setValue(true));

  expect(result.current).toBeGreaterThan(170);
});
