import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { PlanarPoint } from '../../domain/geo';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { applyOpacity, colors, radius, shadows, spacing } from '../../theme';
import { computePopoverLayout } from './popoverLayout';

const FADE_DURATION_MS = 120;
const ARROW_SIZE = 14;
const MARKER_SIZE = 30;

type Props = { anchor: PlanarPoint; onClose: () => void; children: ReactNode };

function getSquareStyle({ x, y }: PlanarPoint, size: number): ViewStyle {
  return { position: 'absolute', left: x - size / 2, top: y - size / 2, width: size, height: size };
}

/** A card that points at `anchor` on the map. A touch outside closes it, so the map cannot move. */
export function Popover({ anchor, onClose, children }: Props): ReactNode {
  const { t } = useLocalization();
  const viewportSize = useStore(useServices().stores.map, (state) => state.viewportSize);
  const { card, arrowCenter } = computePopoverLayout(anchor, viewportSize, useSafeAreaInsets());
  useBackHandler(onClose);

  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.markerHalo, getSquareStyle(anchor, MARKER_SIZE)]}>
        <View style={styles.marker} />
      </View>
      <View style={[styles.card, card]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
      <View style={[styles.arrow, getSquareStyle(arrowCenter, ARROW_SIZE)]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  arrow: {
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
    pointerEvents: 'none',
  },
  markerHalo: {
    padding: 5,
    borderRadius: radius.round,
    backgroundColor: applyOpacity(colors.surface, 0.4),
    pointerEvents: 'none',
  },
  marker: {
    flex: 1,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
});
