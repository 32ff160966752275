import type { ReactNode } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { Dialog } from '../ui/Dialog';

type Props = {
  shapeCount: number;
  onInclude: () => void;
  onExclude: () => void;
  onCancel: () => void;
};

export function IncludeShapesDialog({
  shapeCount,
  onInclude,
  onExclude,
  onCancel,
}: Props): ReactNode {
  const { t } = useLocalization();
  return (
    <Dialog
      icon="shapes-outline"
      title={t('documents.shapesAlert.title', { count: shapeCount })}
      message={t('documents.shapesAlert.message', { count: shapeCount })}
      onDismiss={onCancel}
      actions={[
        { label: t('documents.shapesAlert.include'), onPress: onInclude },
        { label: t('documents.shapesAlert.exclude'), variant: 'secondary', onPress: onExclude },
        { label: t('common.cancel'), variant: 'plain', onPress: onCancel },
      ]}
    />
  );
}
