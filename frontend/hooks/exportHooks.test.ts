import { act, waitFor } from '@testing-library/react-native';

import { showErrorToast } from '../components/toast';
import { createInMemoryApi } from '../dev/inMemoryApi';
import { buildPoints, buildWorkout } from '../test/records';
import { renderAccountHook } from '../test/renderAccountHook';
import { createSignedInPhone, type SignedInPhone } from '../test/testPhone';
import { useExportData } from './useExportData';
import { useExportRunGpx } from './useExportGpx';

jest.mock('../components/toast', () => ({ showErrorToast: jest.fn() }));

const RUN = buildWorkout({ pointCount: 10 });

/** Has `RUN`, but has not downloaded its track. */
let phone: SignedInPhone;

beforeEach(async () => {
  jest.clearAllMocks();
  const recordingPhone = await createSignedInPhone(createInMemoryApi());
  await recordingPhone.account.store.createWorkout(RUN, buildPoints(10));
  await recordingPhone.account.sync.syncNow();
  phone = await createSignedInPhone(recordingPhone.server);
});

const goOffline = () => phone.controls.network.setValue(false);
const removeServerTrack = () =>
  phone.server.setFault(({ path }) => (path.includes('/points') ? 404 : null));

test.each([
  ['Check your connection', goOffline],
  ['hasn’t uploaded all of its track', removeServerTrack],
])('a run without its track is not shared, and the toast says "%s"', async (message, prepare) => {
  prepare();
  const { result } = renderAccountHook(phone, useExportRunGpx);
  act(() => result.current.mutate(RUN));

  await waitFor(() =>
    expect(showErrorToast).toHaveBeenCalledWith(expect.stringContaining(message)),
  );
  expect(phone.controls.sharing.getFiles()).toEqual([]);
});

test.each([
  ['Check your connection', 0, goOffline],
  ['lacks all or part of 1 track', 1, removeServerTrack],
  ['Couldn’t export your data', 0, () => phone.controls.sharing.setFailing(true)],
])('the data export says "%s" and shares %i files', async (message, fileCount, prepare) => {
  prepare();
  const { result } = renderAccountHook(phone, useExportData);
  act(() => result.current.exportData());

  await waitFor(() => expect(result.current.errorMessage).toContain(message));
  expect(phone.controls.sharing.getFiles()).toHaveLength(fileCount);
});
