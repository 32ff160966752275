import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor' | 'isFlush'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** The whole row is the control; the switch only shows its value. */
export function SwitchRow({ value, onValueChange, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.inputBorder, true: colors.accent }}
            ios_backgroundColor={colors.inputBorder}
            thumbColor={colors.surface}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
