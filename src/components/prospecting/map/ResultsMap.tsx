import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ProspectingQuery } from '../../../domain/prospecting/query';
import type { ProspectingRow } from '../../../domain/prospecting/rows';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useLocalization } from '../../../hooks/useLocalization';
import { useMatchingRows } from '../../../hooks/useMatchingRows';
import { colors, contentColumn, spacing } from '../../../theme';
import { ConnectionBanner } from '../../map/ConnectionBanner';
import { MapAttribution } from '../../map/MapAttribution';
import { MapStatusBar } from '../../map/MapStatusBar';
import { TiledMap } from '../../map/TiledMap';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { Layer } from '../../ui/Layer';
import { MapTitleBar } from './MapTitleBar';
import { PreviewCard } from './PreviewCard';
import { useResultFeatures } from './useResultFeatures';
import { useResultsCamera } from './useResultsCamera';
import { useRowPreview } from './useRowPreview';

type Props = {
  query: ProspectingQuery;
  allRows: ProspectingRow[];
  /** The row that is previewed first. Without it, the map opens on every row. */
  initialRowId?: string;
  /** Shown while no row is previewed. */
  footer: ReactNode;
  isCovered: boolean;
  onClose: () => void;
};

/** Covers the whole screen, so the list below keeps its layout and its scroll position. */
export function ResultsMap({
  query,
  allRows,
  initialRowId,
  footer,
  isCovered,
  onClose,
}: Props): ReactNode {
  const { t } = useLocalization();
  const { rows } = useMatchingRows(allRows);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [initialRow] = useState(() => rows.find((row) => row.id === initialRowId) ?? null);
  const camera = useResultsCamera(rows, initialRow);
  const rowPreview = useRowPreview(rows, initialRow, camera);
  const features = useResultFeatures(rows, camera, rowPreview);
  const unlocatedCount = useMemo(() => rows.filter((row) => !row.position).length, [rows]);
  const { preview, stepToRow, closePreview } = rowPreview;
  useBackHandler(preview ? closePreview : onClose);

  return (
    <Layer isModal isCovered={isCovered} style={styles.layer}>
      <TiledMap
        {...features}
        zoom={Math.floor(camera.zoom)}
        targetBounds={camera.targetBounds}
        onBoundsChange={camera.setVisibleBounds}
      />
      {isFocused && <MapStatusBar isMenuOpen={false} />}
      <View
        pointerEvents="box-none"
        style={[styles.controlLayer, { top: insets.top, bottom: insets.bottom }]}
      >
        <View pointerEvents="box-none" style={styles.controls}>
          <MapTitleBar query={query} rowCount={rows.length} onShowList={onClose} />
          <ConnectionBanner />
          {!preview && unlocatedCount > 0 && (
            <Banner
              icon="warning-outline"
              title={t('prospecting.map.unlocated', { count: unlocatedCount })}
            />
          )}
        </View>
        <View pointerEvents="box-none" style={styles.controls}>
          <View pointerEvents="box-none" style={styles.attributionRow}>
            <MapAttribution />
            {!preview && (
              <IconButton
                variant="floating"
                icon="scan-outline"
                label={t('prospecting.map.showAll')}
                onPress={camera.showAllRows}
              />
            )}
          </View>
          {preview ? (
            <PreviewCard
              row={preview.row}
              sequence={preview.group ?? rows}
              isGroup={preview.group !== null}
              maxHeight={camera.maxCardHeight}
              onStep={stepToRow}
              onClose={closePreview}
            />
          ) : (
            footer
          )}
        </View>
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  layer: { backgroundColor: colors.background },
  controlLayer: { position: 'absolute', left: 0, right: 0, justifyContent: 'space-between' },
  controls: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  attributionRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
