import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shape } from '../../domain/shape';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { useReportError } from '../../hooks/useReportError';
import { useServices } from '../../hooks/useServices';
import { describeDay } from '../../i18n/describeDay';
import { shapeColors, spacing } from '../../theme';
import { OutlineThumbnail } from '../common/OutlineThumbnail';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { RowGroup } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

type Props = { shape: Shape; onShowOnMap: () => void; onEdit: () => void; onDelete: () => void };

export function ShapeRow({ shape, onShowOnMap, onEdit, onDelete }: Props): ReactNode {
  const localization = useLocalization();
  const { t, formatShapeValue } = localization;
  const { drawing } = useServices();
  const reportError = useReportError();
  const name = shape.legend ?? t(`drawing.kinds.${shape.kind}`);

  function toggleFlag(flag: 'visible' | 'includeInDocs'): void {
    drawing.updateShape(shape.id, { [flag]: !shape[flag] }).catch(reportError);
  }

  return (
    <RowGroup style={styles.card}>
      <SwipeToDelete
        key={shape.id}
        deleteLabel={t('drawing.shapes.deleteNamed', { name })}
        onDelete={onDelete}
      >
        <ListRow
          title={name}
          subtitle={joinDetails([
            formatShapeValue(shape),
            shape.visible ? describeDay(shape.createdAt, localization) : t('drawing.shapes.hidden'),
          ])}
          leading={
            <OutlineThumbnail
              paths={[shape.points]}
              isClosed={shape.kind === 'polygon'}
              color={shapeColors[shape.color]}
            />
          }
          accessibilityHint={t('drawing.shapes.showOnMap')}
          onPress={onShowOnMap}
        />
        <Divider />
        <View style={styles.actions}>
          <Checkbox
            label={t('drawing.shapes.includeInDocuments')}
            isChecked={shape.includeInDocs}
            onPress={() => toggleFlag('includeInDocs')}
          />
          <IconButton
            icon={shape.visible ? 'eye-outline' : 'eye-off-outline'}
            color="textSecondary"
            label={t(shape.visible ? 'drawing.shapes.hide' : 'drawing.shapes.show')}
            onPress={() => toggleFlag('visible')}
          />
          <IconButton
            icon="create-outline"
            color="textSecondary"
            label={t('drawing.shapes.rename')}
            onPress={onEdit}
          />
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t('common.delete')}
            onPress={onDelete}
          />
        </View>
      </SwipeToDelete>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  actions: { flexDirection: 'row', paddingLeft: spacing.md, paddingRight: spacing.xs },
});
