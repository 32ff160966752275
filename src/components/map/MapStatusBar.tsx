import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { applyOpacity, colors, spacing } from '../../theme';

type Props = { isMenuOpen: boolean };

/** Keeps the status bar legible on both base maps. */
export function MapStatusBar({ isMenuOpen }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isMapDark = useStore(useServices().stores.map, (map) => map.activeBaseMap === 'satellite');
  const scrimColor = isMapDark ? colors.navy : colors.surface;
  return (
    <>
      <StatusBar style={isMapDark || isMenuOpen ? 'light' : 'dark'} />
      <LinearGradient
        colors={[applyOpacity(scrimColor, 0.7), applyOpacity(scrimColor, 0)]}
        style={[styles.scrim, { height: insets.top + spacing.xxl }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
