import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

const CHARACTER_WIDTH = 7.5;

type Props = { text: string };

/** A marker needs a fixed size, so the width is derived from the text and the font does not scale. */
export function ShapeLabel({ text }: Props): ReactNode {
  return (
    <View style={[styles.label, { width: text.length * CHARACTER_WIDTH + spacing.md }]}>
      <AppText variant="caption" color="onDark" allowFontScaling={false} numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.darkPanel,
  },
});
