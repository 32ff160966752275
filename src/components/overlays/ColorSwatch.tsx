import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../theme';

type Props = { color: string };

export function ColorSwatch({ color }: Props): ReactNode {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  swatch: {
    width: 14,
    height: 14,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: applyOpacity(colors.text, 0.2),
  },
});
