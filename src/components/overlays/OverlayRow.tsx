import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Overlay } from '../../domain/mapLayers';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { SwitchRow } from '../ui/SwitchRow';
import { OpacitySlider } from './OpacitySlider';
import { OVERLAY_ICONS } from './overlayIcons';
import { OverlayLegend } from './OverlayLegend';
import { useHiddenOverlays } from './useHiddenOverlays';

/** Aligns the details with the row's title, after its icon tile. */
const DETAILS_INDENT = 52;

type Props = { overlay: Overlay };

export function OverlayRow({ overlay }: Props): ReactNode {
  const { t } = useLocalization();
  const overlays = useSetting('overlays');
  const overlayOpacity = useSetting('overlayOpacity');
  const updateSettings = useUpdateSettings();
  const { hiddenOverlays, message } = useHiddenOverlays([overlay]);
  const name = t(`overlays.names.${overlay}`);

  return (
    <View>
      <SwitchRow
        {...OVERLAY_ICONS[overlay]}
        isFlush
        title={name}
        subtitle={t(`overlays.hints.${overlay}`)}
        value={overlays[overlay]}
        onValueChange={(isEnabled) =>
          updateSettings({ overlays: { ...overlays, [overlay]: isEnabled } })
        }
      />
      {overlays[overlay] && (
        <View style={styles.details}>
          {hiddenOverlays.length > 0 && (
            <AppText variant="secondaryStrong" color="warning">
              {message}
            </AppText>
          )}
          <OpacitySlider
            label={t('overlays.opacity', { name })}
            opacity={overlayOpacity[overlay]}
            onChange={(opacity) =>
              updateSettings({ overlayOpacity: { ...overlayOpacity, [overlay]: opacity } })
            }
          />
          <OverlayLegend overlay={overlay} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingLeft: DETAILS_INDENT, paddingBottom: spacing.md },
});
