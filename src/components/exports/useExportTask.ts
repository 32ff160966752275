import { useEffect, useRef, useState } from 'react';
import type { ExportRecord } from '../../domain/exports/exportRecord';
import type {
  ExportOptions,
  ExportOutcome,
  ExportProgress,
  UnsavedOutcome,
} from '../../domain/exports/exportRequest';
import { toFailure, type Failure } from '../../domain/failure';
import { usePlatform } from '../../hooks/usePlatform';

export type ExportTaskState =
  | { status: 'idle' }
  | { status: 'running'; progress: ExportProgress | null }
  | { status: 'failed'; failure: Failure }
  | UnsavedOutcome;

type Operation = (options: ExportOptions) => Promise<ExportOutcome>;

type ExportTask = {
  state: ExportTaskState;
  /** Does nothing while an operation runs, so a double tap creates one export. */
  startTask: (operation: Operation) => void;
  /** Aborts the running operation, if any, and returns to `idle`. Unmounting also aborts it. */
  resetTask: () => void;
};

const IDLE_STATE: ExportTaskState = { status: 'idle' };

export function useExportTask(onSaved: (record: ExportRecord) => void): ExportTask {
  const { playHaptic } = usePlatform();
  const [state, setState] = useState<ExportTaskState>(IDLE_STATE);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runOperation(operation: Operation): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function handleProgress(progress: ExportProgress | null): void {
      if (!signal.aborted) setState({ status: 'running', progress });
    }

    handleProgress(null);
    const outcome = await operation({ signal, onProgress: handleProgress }).catch(
      (error: unknown) => ({ status: 'failed' as const, failure: toFailure(error) }),
    );
    if (signal.aborted) return;
    controllerRef.current = null;
    if (outcome.status !== 'saved') return setState(outcome);
    setState(IDLE_STATE);
    playHaptic('success');
    onSaved(outcome.record);
  }

  function resetTask(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState(IDLE_STATE);
  }

  return { state, startTask: (operation) => void runOperation(operation), resetTask };
}
