import type {
  FilePicker,
  PickedFile,
  SharedFile,
  ShareSheet,
} from '../../src/services/ports/files';

export class FakeFilePicker implements FilePicker {
  /** Null makes the user cancel. `sizeBytes` overrides the size of `content`. */
  nextFile: { content: string; sizeBytes?: number } | null = null;
  readCount = 0;
  releaseCount = 0;

  async pickFile(): Promise<PickedFile | null> {
    if (this.nextFile === null) {
      return null;
    }
    const { content, sizeBytes = new TextEncoder().encode(content).length } = this.nextFile;
    return {
      sizeBytes,
      readText: async () => {
        this.readCount += 1;
        return content;
      },
      release: () => {
        this.releaseCount += 1;
      },
    };
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
