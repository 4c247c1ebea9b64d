export interface SharedFile {
  fileName: string;
  mimeType: 'image/png' | 'application/gpx+xml' | 'application/zip';
  content: Uint8Array;
}

export interface SharingService {
  /** Writes the file to the cache and opens the system share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(message: string): Promise<void>;
}
