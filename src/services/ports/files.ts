export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
  /** Deletes the picker's temporary copy, never the user's original. */
  release(): void;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SharedFile {
  fileName: string;
  mimeType: 'application/json' | 'text/csv';
  content: string;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
