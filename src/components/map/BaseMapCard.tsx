import { useState, type ReactNode } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import type { BaseMap } from '../../domain/mapLayers';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { colors, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SelectionMark } from '../ui/SelectionMark';

type Props = { baseMap: BaseMap; isSelected: boolean; onPress: () => void };

export function BaseMapCard({ baseMap, isSelected, onPress }: Props): ReactNode {
  const { t } = useLocalization();
  const { tiles } = useServices();
  const [thumbnailUrl] = useState(() => tiles.getThumbnailUrl(baseMap));
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.thumbnail}>
        {/* The icon stays visible when the tile does not load. */}
        <Icon name={baseMap === 'plan' ? 'map-outline' : 'earth'} size={30} color="textMuted" />
        <Image aria-hidden source={{ uri: thumbnailUrl }} style={StyleSheet.absoluteFill} />
      </View>
      <View style={styles.caption}>
        <AppText variant="rowTitle">{t(`common.baseMaps.${baseMap}`)}</AppText>
        <SelectionMark isSelected={isSelected} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent },
  pressed: { opacity: 0.8 },
  thumbnail: {
    height: 86,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfacePressed,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
