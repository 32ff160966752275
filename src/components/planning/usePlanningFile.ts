import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { DownloadProgress } from '../../platform/fileSystem';
import type { PlanningFileResult } from '../../services/planning/planningFileService';

type PlanningFileState = {
  query: UseQueryResult<PlanningFileResult>;
  progress: DownloadProgress | null;
};

/** Loads the PDF at `url`. Unmounting cancels a download in progress. */
export function usePlanningFile(url: string): PlanningFileState {
  const { planningFiles } = useServices();
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const query = useQuery({
    queryKey: ['planningFile', url],
    queryFn({ signal }) {
      setProgress(null);
      return planningFiles.loadFile(url, { signal, onProgress: setProgress });
    },
    staleTime: Infinity,
    // The file cache can evict the file, so each visit checks it again.
    gcTime: 0,
  });
  return { query, progress };
}
