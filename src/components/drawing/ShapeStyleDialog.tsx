import { useState, type ReactNode } from 'react';
import { toFailure, type Failure } from '../../domain/failure';
import { MAX_LEGEND_LENGTH } from '../../domain/shape';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalization } from '../../hooks/useLocalization';
import type { ShapeStyle } from '../../services/drawing/drawingService';
import { FailureNotice } from '../common/FailureNotice';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';
import { ColorChoice } from './ColorChoice';

type Props = {
  title: string;
  initialStyle: ShapeStyle;
  /** On a rejection, the dialog stays open and shows the cause. */
  onSave: (style: ShapeStyle) => Promise<void>;
  onClose: () => void;
};

/** Asks for the legend and the colour of a shape. */
export function ShapeStyleDialog({ title, initialStyle, onSave, onClose }: Props): ReactNode {
  const { t } = useLocalization();
  const [legend, setLegend] = useState(initialStyle.legend ?? '');
  const [color, setColor] = useState(initialStyle.color);
  const [failure, setFailure] = useState<Failure | null>(null);
  const saveAction = useAsyncAction(() =>
    onSave({ legend: legend.trim() || null, color }).then(onClose, (error: unknown) =>
      setFailure(toFailure(error)),
    ),
  );

  return (
    <Dialog
      icon="pencil"
      title={title}
      onDismiss={onClose}
      actions={[
        { label: t('common.save'), isBusy: saveAction.isRunning, onPress: saveAction.run },
        { label: t('common.cancel'), variant: 'plain', onPress: onClose },
      ]}
    >
      <TextField
        label={t('drawing.style.legend')}
        placeholder={t('drawing.style.legendPlaceholder')}
        value={legend}
        maxLength={MAX_LEGEND_LENGTH}
        returnKeyType="done"
        onChangeText={setLegend}
        trailing={
          <AppText variant="secondary" color="textMuted">
            {legend.length}/{MAX_LEGEND_LENGTH}
          </AppText>
        }
      />
      <ColorChoice value={color} onChange={setColor} />
      {failure && <FailureNotice failure={failure} />}
    </Dialog>
  );
}
