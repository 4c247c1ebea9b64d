export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FilePickerService {
  /** Resolves to an empty list when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}
