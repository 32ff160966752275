import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton, type TextButtonProps } from './TextButton';

type Tone = 'information' | 'warning';

type Props = { tone?: Tone; title?: string; message: string; action?: TextButtonProps };

const ICONS: Record<Tone, IconName> = {
  information: 'information-circle-outline',
  warning: 'warning-outline',
};

/** A tinted message inside the content of a screen or a sheet. */
export function Notice({ tone = 'information', title, message, action }: Props): ReactNode {
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={ICONS[tone]} color={tone} />
      <View aria-live="polite" style={styles.texts}>
        {title !== undefined && <AppText variant="control">{title}</AppText>}
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
});
