export interface DialogAction<ActionId extends string> {
  id: ActionId;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<ActionId extends string> {
  title: string;
  message?: string;
  /** One or two: an Android alert has three buttons, and one of them cancels. */
  actions: DialogAction<ActionId>[];
  cancelLabel: string;
}

export interface DateTimeRequest {
  mode: 'date' | 'time' | 'datetime';
  title: string;
  initialTimeMs: number;
  minimumTimeMs?: number;
  maximumTimeMs?: number;
  confirmLabel: string;
  cancelLabel: string;
}

export interface NativeUi {
  /** Resolves with the chosen action's id, or with null when the user cancels. */
  showDialog<ActionId extends string>(request: DialogRequest<ActionId>): Promise<ActionId | null>;
  /** Resolves with the chosen time, or with null when the user cancels. */
  pickDateTime(request: DateTimeRequest): Promise<number | null>;
  playHaptic(kind: 'selection' | 'impact' | 'success'): void;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
}
