import type { FilePickerService } from '../../services/device/filePicker';

interface QueuedFile {
  name: string;
  text: string;
  /** Defaults to the length of `text`. */
  sizeBytes?: number;
}

interface FilePickerStandIn extends FilePickerService {
  /** Sets the result of the next `pickFiles` call. With nothing queued, the user cancels. */
  queueFiles(files: QueuedFile[]): void;
}

export function createFilePickerStandIn(): FilePickerStandIn {
  const queuedFiles: QueuedFile[] = [];
  return {
    pickFiles: async () =>
      queuedFiles.splice(0).map(({ name, text, sizeBytes = text.length }) => ({
        name,
        sizeBytes,
        readText: async () => text,
      })),
    queueFiles(files) {
      queuedFiles.push(...files);
    },
  };
}
