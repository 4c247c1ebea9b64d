import { act, renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { showSuccessToast, ToastHost } from './toast';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const rootHost = <ToastHost />;

function Hosts({ hasSheet }: { hasSheet: boolean }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      {rootHost}
      {hasSheet && <ToastHost />}
    </SafeAreaInsetsContext>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps a toast visible when the sheet that showed it closes', async () => {
  await renderAsync(<Hosts hasSheet />);
  await act(async () => showSuccessToast('Saved'));

  await screen.rerenderAsync(<Hosts hasSheet={false} />);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('does not repeat an expired toast when its sheet closes', async () => {
  await renderAsync(<Hosts hasSheet />);
  await act(async () => showSuccessToast('Saved'));
  act(() => jest.advanceTimersByTime(6000));

  await screen.rerenderAsync(<Hosts hasSheet={false} />);

  expect(screen.queryByText('Saved')).toBeNull();
});
