import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SHAPE_COLORS, type ShapeColor } from '../../domain/shape';
import { useLocalization } from '../../hooks/useLocalization';
import { radius, shapeColors, sizes } from '../../theme';
import { Icon } from '../ui/Icon';

type Props = { value: ShapeColor; onChange: (color: ShapeColor) => void };

export function ColorChoice({ value, onChange }: Props): ReactNode {
  const { t } = useLocalization();
  return (
    <View role="radiogroup" aria-label={t('drawing.style.color')} style={styles.row}>
      {SHAPE_COLORS.map((color) => (
        <Pressable
          key={color}
          role="radio"
          aria-label={t(`drawing.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          <View style={[styles.swatch, { backgroundColor: shapeColors[color] }]}>
            {color === value && <Icon name="checkmark" color="onDark" />}
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Six 44-point targets are wider than the content of a dialog on a 320-point screen.
  row: { flexDirection: 'row', justifyContent: 'space-evenly', marginHorizontal: -12 },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
