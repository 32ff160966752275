import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';

type Props = { color: string };

/** The marker of a vertex or of the user's position. */
export function MapDot({ color }: Props): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.surface,
  },
});
