import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HelpTopic } from '../../domain/settings';
import { useLocalization } from '../../hooks/useLocalization';
import { useMapSheetHeight } from '../../hooks/useMapSheetHeight';
import { usePlatform } from '../../hooks/usePlatform';
import { useServices } from '../../hooks/useServices';
import { useShowHelp } from '../../hooks/useShowHelp';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { OverlayNotice } from '../overlays/OverlayNotice';
import { IconButton } from '../ui/IconButton';
import { ConnectionBanner } from './ConnectionBanner';
import { LocateButton } from './LocateButton';
import { LookupBanner } from './LookupBanner';
import { MapAttribution } from './MapAttribution';
import { MapControlLayer } from './MapControlLayer';
import { MapSearchBar } from './MapSearchBar';
import { ScaleBar } from './ScaleBar';

type Props = {
  isAboveSheet: boolean;
  onOpenMenu: () => void;
  onOpenSearch: () => void;
  onOpenLayers: () => void;
};

export function MapControls({
  isAboveSheet,
  onOpenMenu,
  onOpenSearch,
  onOpenLayers,
}: Props): ReactNode {
  const { t } = useLocalization();
  const { drawing } = useServices();
  const { MapView } = usePlatform();
  const navigation = useAppNavigation();
  const showHelp = useShowHelp();
  const sheetHeight = useMapSheetHeight();

  function createHandlerWithHelp(topic: HelpTopic, action: () => void): () => void {
    return () => {
      action();
      showHelp(topic);
    };
  }

  const topControls = (
    <>
      <View style={styles.row}>
        <MapSearchBar
          onOpenMenu={createHandlerWithHelp('menu', onOpenMenu)}
          onOpenSearch={createHandlerWithHelp('search', onOpenSearch)}
        />
        <IconButton
          variant="floating"
          icon="settings-outline"
          label={t('settings.title')}
          onPress={createHandlerWithHelp('settings', () => navigation.navigate('Settings'))}
        />
      </View>
      <ConnectionBanner />
      <OverlayNotice />
      <LookupBanner />
    </>
  );

  const bottomControls = (
    <View style={styles.row}>
      <IconButton
        variant="floating"
        icon="layers-outline"
        label={t('map.layers')}
        onPress={createHandlerWithHelp('layers', onOpenLayers)}
      />
      <View style={styles.mapInformation}>
        <ScaleBar />
        <MapAttribution />
      </View>
      <View style={styles.column}>
        <IconButton
          variant="floating"
          icon="pencil"
          label={t('drawing.start')}
          onPress={createHandlerWithHelp('draw', drawing.startDrawing)}
        />
        <LocateButton />
      </View>
    </View>
  );

  return (
    <MapControlLayer
      top={topControls}
      bottom={MapView && bottomControls}
      bottomOffset={isAboveSheet ? sheetHeight : 0}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  column: { gap: spacing.md, pointerEvents: 'box-none' },
  mapInformation: { flex: 1, alignItems: 'flex-start', gap: spacing.xs, pointerEvents: 'none' },
});
