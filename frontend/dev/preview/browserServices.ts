/** Sharing, file picking and speech that a person at a desk can see and hear. */
import { getDocumentAsync } from 'expo-document-picker';

import { showInfoToast } from '../../components/toast';
import type { FilePickerService } from '../../services/device/filePicker';
import type { SharingService } from '../../services/device/sharing';
import type { SpeechService } from '../../services/device/speech';

export const browserSharing: SharingService = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  shareText: async (message) => showInfoToast('A phone would share', message),
};

export const browserFilePicker: FilePickerService = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).flatMap(({ file }) =>
      file ? [{ name: file.name, sizeBytes: file.size, readText: () => file.text() }] : [],
    );
  },
};

export const browserSpeech: SpeechService = {
  speak: async (text) => speechSynthesis.speak(new SpeechSynthesisUtterance(text)),
};
