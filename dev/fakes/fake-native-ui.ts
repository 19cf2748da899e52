import type { DialogRequest, NativeUi } from '../../src/services/ports/native-ui';

/** A dialog stays open until `pressDialogButton` answers it. */
export class FakeNativeUi implements NativeUi {
  openDialog: DialogRequest<string> | null = null;
  /** The result of the next date picker. Null makes the user cancel. */
  nextPickedTimeMs: number | null = null;
  copiedText: string | null = null;
  readonly playedHaptics: string[] = [];
  readonly openedUrls: string[] = [];
  private answerDialog: ((label: string) => void) | null = null;

  showDialog<ActionId extends string>(request: DialogRequest<ActionId>): Promise<ActionId | null> {
    this.openDialog = request;
    return new Promise((resolve) => {
      this.answerDialog = (label) =>
        resolve(request.actions.find((action) => action.label === label)?.id ?? null);
    });
  }

  pressDialogButton(label: string): void {
    const dialog = this.openDialog;
    const labels = dialog
      ? [...dialog.actions.map((action) => action.label), dialog.cancelLabel]
      : [];
    if (!labels.includes(label)) {
      throw new Error(`label must be one of [${labels.join(', ')}], received ${label}`);
    }
    this.openDialog = null;
    this.answerDialog?.(label);
  }

  async pickDateTime(): Promise<number | null> {
    return this.nextPickedTimeMs;
  }

  playHaptic(kind: string): void {
    this.playedHaptics.push(kind);
  }

  async copyText(text: string): Promise<void> {
    this.copiedText = text;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
