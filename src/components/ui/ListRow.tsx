import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { colors, sizes, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

export type ListRowProps = Pick<PressableProps, 'role' | 'aria-checked' | 'accessibilityHint'> & {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** Rendered when `icon` is absent. */
  leading?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  /** Part of the row's own touch target. A pressable row shows a chevron by default. */
  trailing?: ReactNode;
  /** Controls with their own touch targets, which screen readers reach separately. */
  actions?: ReactNode;
  /** Removes the side padding, for a row that is not inside a card. */
  isFlush?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  iconColor,
  leading,
  children,
  trailing,
  actions,
  isFlush = false,
  onPress,
  ...pressableProps
}: ListRowProps): ReactNode {
  const showsChevron = onPress && trailing === undefined && !actions;
  const mainStyle = [
    styles.main,
    isFlush && styles.flush,
    Boolean(actions) && styles.beforeActions,
  ];
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
      {showsChevron && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [mainStyle, pressed && styles.pressed]}
          {...pressableProps}
        >
          {content}
        </Pressable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {actions && <View style={[styles.actions, isFlush && styles.flushActions]}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  main: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md,
  },
  flush: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  beforeActions: { paddingRight: spacing.xs },
  pressed: { backgroundColor: colors.surfacePressed },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  flushActions: { paddingRight: 0 },
});
