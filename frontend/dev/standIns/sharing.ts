/** Records what the app hands to the share sheet. */
import type { SharedFile, SharingService } from '../../services/device/sharing';

interface SharingStandIn extends SharingService {
  getFiles(): SharedFile[];
  getTexts(): string[];
  setFailing(isFailing: boolean): void;
}

export function createSharingStandIn(): SharingStandIn {
  const files: SharedFile[] = [];
  const texts: string[] = [];
  let isFailing = false;

  async function recordItem<Item>(items: Item[], item: Item): Promise<void> {
    if (isFailing) throw new Error('simulated share sheet failure');
    items.push(item);
  }

  return {
    shareFile: (file) => recordItem(files, file),
    shareText: (message) => recordItem(texts, message),
    getFiles: () => [...files],
    getTexts: () => [...texts],
    setFailing(value) {
      isFailing = value;
    },
  };
}
