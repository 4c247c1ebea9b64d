import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { phoneFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('offers files of any type and returns none when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneFilePicker.pickFiles()).toEqual([]);
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: '*/*', multiple: true }),
  );
});

test("reads the size and text from the picker's copy, whose reported size can be missing", async () => {
  const copy = new File(Paths.cache, 'copy.gpx');
  copy.write('<gpx/>');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Morning run.gpx', uri: copy.uri, lastModified: 0 }],
  });

  const [file] = await phoneFilePicker.pickFiles();

  expect(file).toMatchObject({ name: 'Morning run.gpx', sizeBytes: 6 });
  expect(await file?.readText()).toBe('<gpx/>');
});
