import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import type { ShapeStyle } from '../../services/drawing/drawingService';
import { DeleteDialog } from '../common/DeleteDialog';
import { MapAttribution } from '../map/MapAttribution';
import { MapControlLayer } from '../map/MapControlLayer';
import { ScaleBar } from '../map/ScaleBar';
import { DrawingToolbar } from './DrawingToolbar';
import { MeasurementPanel } from './MeasurementPanel';
import { ShapeStyleDialog } from './ShapeStyleDialog';
import { useDrawing } from './useDrawing';

const DEFAULT_STYLE: ShapeStyle = { legend: null, color: 'blue' };

/** Replaces the map's controls in measure mode. */
export function DrawingControls(): ReactNode {
  const { t, formatShapeValue } = useLocalization();
  const { drawing, platform } = useServices();
  const showToast = useShowToast();
  const { points, measurement } = useDrawing();
  const [openDialog, setOpenDialog] = useState<'discard' | 'save' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function handleCancel(): void {
    if (points.length > 0) setOpenDialog('discard');
    else drawing.stopDrawing();
  }

  function handleFinish(): void {
    if (measurement.status !== 'selfIntersecting') {
      setOpenDialog('save');
      return;
    }
    platform.playHaptic('warning');
    showToast(t('drawing.crossing.rejected'), 'error');
  }

  async function handleSave(style: ShapeStyle): Promise<void> {
    const shape = await drawing.finishDrawing(style);
    showToast(t('drawing.saved', { value: formatShapeValue(shape) }));
  }

  useBackHandler(handleCancel);

  return (
    <>
      <MapControlLayer
        top={<MeasurementPanel />}
        bottom={
          <>
            <View style={styles.mapInformation}>
              <ScaleBar />
              <MapAttribution />
            </View>
            <DrawingToolbar onCancel={handleCancel} onFinish={handleFinish} />
          </>
        }
      />
      {openDialog === 'save' && (
        <ShapeStyleDialog
          title={t('drawing.style.newTitle')}
          initialStyle={DEFAULT_STYLE}
          onSave={handleSave}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'discard' && (
        <DeleteDialog
          title={t('drawing.discard.title')}
          message={t('drawing.discard.message', { count: points.length })}
          confirmLabel={t('drawing.discard.confirm')}
          cancelLabel={t('drawing.discard.cancel')}
          onConfirm={drawing.stopDrawing}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mapInformation: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
