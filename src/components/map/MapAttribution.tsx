import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OVERLAYS, type Overlay } from '../../domain/mapLayers';
import { joinDetails } from '../../domain/text';
import { useSetting } from '../../hooks/useSetting';
import { colors, radius } from '../../theme';
import { AppText } from '../ui/AppText';

const OVERLAY_CREDITS: Record<Overlay, string> = { plu: 'GPU', drone: 'DGAC', rpg: 'ASP' };

export function MapAttribution(): ReactNode {
  const overlays = useSetting('overlays');
  const overlayCredits = OVERLAYS.filter((id) => overlays[id]).map((id) => OVERLAY_CREDITS[id]);
  return (
    <View style={styles.label}>
      <AppText variant="secondary" color="onDark" style={styles.text}>
        {joinDetails(['© IGN', 'DGFiP', ...overlayCredits])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 6, borderRadius: radius.tag, backgroundColor: colors.darkLabel },
  text: { fontSize: 11 },
});
