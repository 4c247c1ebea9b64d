import { showInfoToast } from '../components/toast';
import { createInMemoryApi } from '../dev/inMemoryApi';
import { renderAccountHook } from '../test/renderAccountHook';
import { createSignedInPhone } from '../test/testPhone';
import { useStartRun } from './useStartRun';

jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({ navigate: jest.fn() }) }));
jest.mock('../components/toast', () => ({ showInfoToast: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

async function renderDuringRun() {
  const phone = await createSignedInPhone(createInMemoryApi());
  await phone.account.recorder.start();
  return renderAccountHook(phone, useStartRun).result.current;
}

test('explains why a route does not start during a run', async () => {
  const startRun = await renderDuringRun();

  startRun('route-id');

  expect(showInfoToast).toHaveBeenCalledWith('You already have a run', expect.any(String));
});

test('returns to the active run without a toast when no route is chosen', async () => {
  const startRun = await renderDuringRun();

  startRun();

  expect(showInfoToast).not.toHaveBeenCalled();
});
