import type { ReactNode } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { usePlatform } from '../../hooks/usePlatform';
import { useReportError } from '../../hooks/useReportError';
import { Dialog } from '../ui/Dialog';

type Props = {
  title: string;
  message: string;
  /** The default is "Delete". */
  confirmLabel?: string;
  /** The default is "Cancel". */
  cancelLabel?: string;
  /** A rejection is reported in a toast. */
  onConfirm: () => Promise<void> | void;
  /** Called after either choice. */
  onClose: () => void;
};

/** Confirms a destructive action. */
export function DeleteDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useLocalization();
  const { playHaptic } = usePlatform();
  const reportError = useReportError();

  function handleConfirm(): void {
    playHaptic('warning');
    onClose();
    onConfirm()?.catch(reportError);
  }

  return (
    <Dialog
      icon="trash-outline"
      iconColor="error"
      title={title}
      message={message}
      onDismiss={onClose}
      actions={[
        { label: confirmLabel ?? t('common.delete'), variant: 'danger', onPress: handleConfirm },
        { label: cancelLabel ?? t('common.cancel'), variant: 'plain', onPress: onClose },
      ]}
    />
  );
}
