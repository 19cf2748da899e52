import { Button } from '../../src/components/button';
import { Text } from '../../src/components/text';
import type { FilePicker, PickedFile, ShareSheet } from '../../src/services/ports/files';
import { showModal } from './modal-host';

function toPickedFile(file: File): PickedFile {
  return { sizeBytes: file.size, readText: () => file.text(), release: () => undefined };
}

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.click();
    }),
};

/** Shows shared text in a dialog and downloads a shared file. */
export const browserShareSheet: ShareSheet = {
  async shareText(text) {
    await showModal('Share sheet', (close) => (
      <>
        <Text selectable>{text}</Text>
        <Button label="OK" variant="plain" onPress={() => close(null)} />
      </>
    ));
  },

  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
