import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePickerService } from '../filePicker';

export const phoneFilePicker: FilePickerService = {
  async pickFiles() {
    // Neither system reliably knows GPX's MIME type, so a filter would grey out valid files.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, sizeBytes: file.size, readText: () => file.text() };
    });
  },
};
