import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHAPE_KINDS } from '../../domain/shape';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { colors, radius, shadows, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ToolButton } from './ToolButton';
import { useDrawing } from './useDrawing';

const KIND_ICONS = { polygon: 'shapes-outline', line: 'analytics-outline' } as const;

type Props = { onCancel: () => void; onFinish: () => void };

export function DrawingToolbar({ onCancel, onFinish }: Props): ReactNode {
  const { t } = useLocalization();
  const { drawing } = useServices();
  const navigation = useAppNavigation();
  const { kind, points, measurement } = useDrawing();
  const segments = SHAPE_KINDS.map((value) => ({
    value,
    label: t(`drawing.kinds.${value}`),
    icon: KIND_ICONS[value],
  }));

  return (
    <View style={styles.toolbar}>
      <SegmentedControl segments={segments} value={kind} onChange={drawing.setKind} />
      <View style={styles.actions}>
        <ToolButton icon="close" label={t('common.cancel')} onPress={onCancel} />
        <ToolButton
          icon="arrow-undo-outline"
          label={t('drawing.undo')}
          accessibilityLabel={t('drawing.undoPoint')}
          disabled={points.length === 0}
          onPress={drawing.undoPoint}
        />
        <ToolButton
          icon="list"
          label={t('drawing.shapes.title')}
          accessibilityLabel={t('drawing.shapesList')}
          onPress={() => navigation.navigate('Shapes')}
        />
        <Button
          icon="checkmark"
          label={t('drawing.finish')}
          disabled={measurement.status === 'incomplete'}
          onPress={onFinish}
          style={styles.finishButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.sm,
    padding: 10,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  finishButton: { flexGrow: 4 },
});
