import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupError } from '../../domain/backup/backup-error';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import type { ImportPreview } from '../../services/backup/import-merge';
import type { ImportProgress } from '../../services/backup/import-service';
import { describeProblem, type ProblemMessage } from '../../services/backup/problem-message';
import { createConflictDialog } from './conflict-dialog';

type ImportState =
  | { step: 'idle' }
  | { step: 'checking'; progress: ImportProgress }
  | { step: 'refused'; message: ProblemMessage }
  | { step: 'preview' | 'saving'; preview: ImportPreview }
  | { step: 'imported'; preview: ImportPreview; tripCount: number };

export function useImportFlow() {
  const { t } = useTranslation();
  const { backup, nativeUi } = useServices();
  const runAction = useRunAction();
  const [state, setState] = useState<ImportState>({ step: 'idle' });
  const isBusyRef = useRef(false);

  useEffect(() => backup.cancelImport, [backup]);

  /** A second tap must not open a second picker or dialog. */
  async function runExclusively(operation: () => Promise<void>): Promise<void> {
    if (!isBusyRef.current) {
      isBusyRef.current = true;
      await operation().finally(() => (isBusyRef.current = false));
    }
  }

  async function chooseFile(): Promise<void> {
    try {
      const preview = await backup.prepareImport((progress) =>
        setState({ step: 'checking', progress }),
      );
      if (preview !== null) {
        setState({ step: 'preview', preview });
      }
    } catch (error) {
      const problem =
        error instanceof BackupError ? error.problem : ({ kind: 'unreadable' } as const);
      setState({ step: 'refused', message: describeProblem(problem, t) });
    }
  }

  async function confirmImport(preview: ImportPreview): Promise<void> {
    const resolution = preview.hasConflicts
      ? await nativeUi.showDialog(createConflictDialog(preview, t))
      : 'keep';
    if (resolution === null) {
      return;
    }
    setState({ step: 'saving', preview });
    const isSaved = await runAction(async () => {
      setState({ step: 'imported', preview, tripCount: await backup.commitImport(resolution) });
      nativeUi.playHaptic('success');
    }, t('backup.preview.saveFailed'));
    if (!isSaved) {
      setState({ step: 'preview', preview });
    }
  }

  return {
    state,
    chooseFile: () => runExclusively(chooseFile),
    confirmImport: (preview: ImportPreview) => runExclusively(() => confirmImport(preview)),

    resetFlow(): void {
      backup.cancelImport();
      setState({ step: 'idle' });
    },
  };
}
