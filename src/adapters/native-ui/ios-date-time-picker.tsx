import { useSyncExternalStore } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

import type { DateTimeRequest } from '../../services/ports/native-ui';
import { DateTimeSheet } from './date-time-sheet';

interface OpenPicker {
  request: DateTimeRequest;
  close(timeMs: number | null): void;
}

let openPicker: OpenPicker | null = null;
const listeners = new Set<() => void>();

function setOpenPicker(picker: OpenPicker | null): void {
  openPicker = picker;
  listeners.forEach((listener) => listener());
}

function subscribeToOpenPicker(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A request made while the picker is open, as by a double tap, resolves with null. */
export function pickIosDateTime(request: DateTimeRequest): Promise<number | null> {
  if (openPicker !== null) {
    return Promise.resolve(null);
  }
  return new Promise((resolve) => {
    setOpenPicker({
      request,
      close(timeMs) {
        setOpenPicker(null);
        resolve(timeMs);
      },
    });
  });
}

/** Shows the picker of `pickIosDateTime`. The entry point renders it once, beside the app. */
export function DateTimePickerHost() {
  const picker = useSyncExternalStore(subscribeToOpenPicker, () => openPicker);
  if (picker === null) {
    return null;
  }
  // A Modal at the root cannot be presented while a modal screen is. A window overlay can.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <DateTimeSheet request={picker.request} onClose={picker.close} />
    </FullWindowOverlay>
  );
}
