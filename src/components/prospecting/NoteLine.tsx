import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fontFamilies, type ColorName } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

type Props = { icon: IconName; text: string; color?: ColorName };

/** A caption with an icon, where a `Notice` would take too much room. */
export function NoteLine({ icon, text, color = 'textMuted' }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  text: { flex: 1, fontFamily: fontFamilies.regular },
});
