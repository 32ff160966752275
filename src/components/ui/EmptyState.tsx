import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  tone?: 'accent' | 'warning';
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Shown between the message and the actions. */
  children?: ReactNode;
};

const CIRCLE_COLORS = {
  accent: { outer: colors.accentTint, inner: colors.accentTintStrong },
  warning: { outer: applyOpacity(colors.gold, 0.16), inner: applyOpacity(colors.gold, 0.3) },
};

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  secondaryAction,
  children,
}: Props): ReactNode {
  const { outer, inner } = CIRCLE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.outerCircle, { backgroundColor: outer }]}>
        <View style={[styles.innerCircle, { backgroundColor: inner }]}>
          <Icon name={icon} size={40} color={tone} />
        </View>
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  outerCircle: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.round,
  },
  innerCircle: {
    width: 88,
    height: 88,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { marginBottom: spacing.md },
});
