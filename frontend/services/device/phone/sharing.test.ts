import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { phoneSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CARD = { fileName: 'run.png', mimeType: 'image/png', content: Uint8Array.of(1, 2) } as const;

function getLastSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('shares the written file with its type for both platforms', async () => {
  await phoneSharing.shareFile(CARD);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/run\.png$/), {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
  expect([...(await getLastSharedFile().bytes())]).toEqual([1, 2]);
});

test('deletes the previously shared file', async () => {
  await phoneSharing.shareFile(CARD);
  const previousFile = getLastSharedFile();

  await phoneSharing.shareFile({ ...CARD, fileName: 'next.png' });

  expect(previousFile.exists).toBe(false);
});

test('shares text as the message, which Android keeps', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await phoneSharing.shareText('Join me');

  expect(share).toHaveBeenCalledWith({ message: 'Join me' });
});
