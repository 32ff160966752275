import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radius, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';

export type IconTileProps = { icon: IconName; color?: ColorName };

export function IconTile({ icon, color = 'accent' }: IconTileProps): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: applyOpacity(colors[color], 0.1) }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
