import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { DeleteDialog } from '../components/common/DeleteDialog';
import { ShapeRow } from '../components/drawing/ShapeRow';
import { ShapeStyleDialog } from '../components/drawing/ShapeStyleDialog';
import { Screen } from '../components/layout/Screen';
import { EmptyState } from '../components/ui/EmptyState';
import { getPathBounds } from '../domain/bounds';
import type { Shape } from '../domain/shape';
import { useLocalization } from '../hooks/useLocalization';
import { useReportError } from '../hooks/useReportError';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function ShapesScreen({ navigation }: ScreenProps<'Shapes'>): ReactNode {
  const { t } = useLocalization();
  const { stores, drawing, camera } = useServices();
  const reportError = useReportError();
  const shapes = useStore(stores.shapes);
  const [dialog, setDialog] = useState<{ kind: 'edit' | 'delete'; shape: Shape } | null>(null);
  const closeDialog = (): void => setDialog(null);

  function showOnMap(shape: Shape): void {
    if (!shape.visible) drawing.updateShape(shape.id, { visible: true }).catch(reportError);
    camera.showBounds(getPathBounds(shape.points));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('drawing.shapes.title')}
      subtitle={t('drawing.shapes.count', { count: shapes.length })}
    >
      <FlashList
        data={shapes}
        keyExtractor={(shape) => shape.id}
        contentContainerStyle={styles.list}
        renderItem={({ item: shape }) => (
          <ShapeRow
            shape={shape}
            onShowOnMap={() => showOnMap(shape)}
            onEdit={() => setDialog({ kind: 'edit', shape })}
            onDelete={() => setDialog({ kind: 'delete', shape })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="shapes-outline"
            title={t('drawing.shapes.emptyTitle')}
            message={t('drawing.shapes.emptyMessage')}
            action={{ label: t('drawing.shapes.draw'), icon: 'pencil', onPress: navigation.goBack }}
          />
        }
      />
      {dialog?.kind === 'edit' && (
        <ShapeStyleDialog
          title={t('drawing.style.editTitle')}
          initialStyle={dialog.shape}
          onSave={(style) => drawing.updateShape(dialog.shape.id, style)}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'delete' && (
        <DeleteDialog
          title={t('drawing.shapes.deleteTitle')}
          message={t('drawing.shapes.deleteMessage')}
          onConfirm={() => drawing.deleteShape(dialog.shape.id)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
});
