import type { DocumentService } from '../../src/services/documents/documentService';

/** Resolves once no document is being generated. */
export function waitForDocuments({ liveStates }: DocumentService): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = liveStates.subscribe(resolveIfIdle);
    resolveIfIdle();

    function resolveIfIdle(): void {
      const states = Object.values(liveStates.getState());
      if (states.some((state) => state?.status === 'running')) return;
      unsubscribe();
      resolve();
    }
  });
}
