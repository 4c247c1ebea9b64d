import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile, SharingService } from '../sharing';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'image/png': 'public.png',
  'application/gpx+xml': 'com.topografix.gpx',
  'application/zip': 'public.zip-archive',
};

export const phoneSharing: SharingService = {
  async shareFile({ fileName, mimeType, content }) {
    // The receiver can still be reading when the sheet closes, so the next share deletes the file.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
