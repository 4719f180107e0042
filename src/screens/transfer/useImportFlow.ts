import { useEffect, useRef, useState } from 'react';
import { playSuccessHaptic } from '../../components/feedback';
import { useServices } from '../../containers/ServicesContext';
import { checkFileExtension, checkFileSize } from '../../domain/import/importError';
import type { ImportPlan } from '../../domain/import/importPlan';
import type { ImportAnswers, ImportFile } from '../../domain/import/types';
import type { ImportedRecords } from '../../domain/import/undo';
import { useAppDispatch } from '../../store/hooks';
import {
  importFile,
  previewImport,
  readImportText,
  undoImport,
  type ImportOutcome,
} from '../../store/transfer/importThunks';
import { syncWithTimeout } from '../../store/transfer/syncWithTimeout';

export type ImportActivity = 'importing' | 'undoing';

export interface Preview {
  text: string;
  answers: ImportAnswers;
  restoresDeleted: boolean;
  file: ImportFile;
  plan: ImportPlan;
}

export type PreviewChanges = Partial<Pick<Preview, 'answers' | 'restoresDeleted'>>;

type ImportState =
  | { step: 'start' }
  | { step: 'failed'; error: unknown }
  | { step: 'reading' }
  | { step: 'working'; activity: ImportActivity; fraction: number }
  /** While `isStale`, `file` and `plan` do not reflect the latest answer yet. */
  | { step: 'preview'; preview: Preview; isStale: boolean }
  | { step: 'imported'; preview: Preview; outcome: ImportOutcome; hasUndoFailed: boolean }
  | { step: 'undone'; preview: Preview; retainedCount: number };

interface ImportFlow {
  state: ImportState;
  fileName: string | undefined;
  chooseFile: () => void;
  updatePreview: (preview: Preview, changes: PreviewChanges) => void;
  startImport: (preview: Preview, importedRecords?: ImportedRecords) => void;
  startUndo: (preview: Preview, outcome: ImportOutcome) => void;
}

/** The steps of the Import screen, from picking a file to undoing its import. */
export function useImportFlow(): ImportFlow {
  const dispatch = useAppDispatch();
  const { files, keepScreenAwake, logger } = useServices();
  const [state, setState] = useState<ImportState>({ step: 'start' });
  const [fileName, setFileName] = useState<string>();
  const readController = useRef<AbortController>(null);
  const isWriting = useRef(false);
  useEffect(() => () => readController.current?.abort(), []);

  function showProgress(activity: ImportActivity, fraction = 0): void {
    setState({ step: 'working', activity, fraction });
  }

  /** Only the latest read may set the state. */
  function startRead(readPreview: (signal: AbortSignal) => Promise<Preview | null>): void {
    readController.current?.abort();
    readController.current = new AbortController();
    const { signal } = readController.current;
    readPreview(signal).then(
      (preview) => {
        if (preview && !signal.aborted) setState({ step: 'preview', preview, isStale: false });
      },
      (error: unknown) => {
        if (!signal.aborted) setState({ step: 'failed', error });
      },
    );
  }

  /** Ignores a second tap, whose import would add nothing and replace the records to undo. */
  function startWrite(writeRecords: () => Promise<ImportState>): void {
    if (isWriting.current) return;
    isWriting.current = true;
    const allowSleep = keepScreenAwake();
    void writeRecords()
      .then(setState, (error: unknown) => setState({ step: 'failed', error }))
      .finally(() => {
        isWriting.current = false;
        allowSleep();
      });
  }

  const chooseFile = (): void =>
    startRead(async (signal) => {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return null;
      setFileName(pickedFile.name);
      checkFileExtension(pickedFile.name);
      checkFileSize(pickedFile.sizeBytes);
      setState({ step: 'reading' });

      // Lets the preview count the players and matches that only another device has so far.
      const [text] = await Promise.all([pickedFile.readText(), dispatch(syncWithTimeout())]);
      const file = await dispatch(readImportText(text, {}, { signal }));
      const plan = await dispatch(previewImport(file, false, { signal }));
      return { text, answers: {}, restoresDeleted: false, file, plan };
    });

  const updatePreview: ImportFlow['updatePreview'] = (previousPreview, changes) =>
    startRead(async (signal) => {
      const preview = { ...previousPreview, ...changes };
      setState({ step: 'preview', preview, isStale: true });
      const file = await dispatch(readImportText(preview.text, preview.answers, { signal }));
      const plan = await dispatch(previewImport(file, preview.restoresDeleted, { signal }));
      return { ...preview, file, plan };
    });

  const startImport: ImportFlow['startImport'] = (preview, importedRecords) =>
    startWrite(async () => {
      showProgress('importing');
      const outcome = await dispatch(
        importFile(preview.file, {
          restoresDeleted: preview.restoresDeleted,
          importedRecords,
          onProgress: (fraction) => showProgress('importing', fraction),
        }),
      );
      if (outcome.isComplete) playSuccessHaptic();
      return { step: 'imported', preview, outcome, hasUndoFailed: false };
    });

  const startUndo: ImportFlow['startUndo'] = (preview, outcome) =>
    startWrite(async () => {
      showProgress('undoing');
      try {
        const onProgress = (fraction: number): void => showProgress('undoing', fraction);
        const retainedCount = await dispatch(undoImport(outcome.importedRecords, { onProgress }));
        return { step: 'undone', preview, retainedCount };
      } catch (error) {
        logger.error('undoImport failed', error);
        return { step: 'imported', preview, outcome, hasUndoFailed: true };
      }
    });

  return { state, fileName, chooseFile, updatePreview, startImport, startUndo };
}
