import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type BannerProps = {
  /** Without an icon, the banner shows a spinner. */
  icon?: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  /** Buttons at the end of the banner. */
  children?: ReactNode;
};

/** A dark message that floats over the map or a screen. */
export function Banner({
  icon,
  iconColor = 'gold',
  title,
  message,
  children,
}: BannerProps): ReactNode {
  return (
    <View style={[styles.banner, Boolean(children) && styles.withButtons]}>
      {icon ? (
        <Icon name={icon} color={iconColor} />
      ) : (
        <ActivityIndicator size="small" color={colors.mint} />
      )}
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <AppText variant="control" color="onDark">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" color="onDarkMuted">
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.darkPanel,
    boxShadow: shadows.floating,
  },
  withButtons: { paddingRight: spacing.sm },
  texts: { flexShrink: 1, gap: 2, paddingVertical: 10 },
  buttons: { flexDirection: 'row', alignItems: 'center' },
});
