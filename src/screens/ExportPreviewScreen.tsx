import { useMemo, type ReactNode } from 'react';
import { ExportPreview } from '../components/exports/ExportPreview';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';

export function ExportPreviewScreen({ route }: ScreenProps<'ExportPreview'>): ReactNode {
  const { exportId } = route.params;
  const { stores } = useServices();
  // Read once: a record never changes, and a deleted one stays visible while the screen closes.
  const record = useMemo(
    () => stores.exports.getState().find(({ id }) => id === exportId),
    [stores, exportId],
  );
  return record && <ExportPreview key={record.id} record={record} />;
}
