import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Props = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  /** Shown between the message and the actions. */
  children?: ReactNode;
  /** Stacked, the main action first. */
  actions: ButtonProps[];
  /** Called by Android Back. */
  onDismiss: () => void;
};

/** A modal alert, open while mounted. */
export function Dialog({
  icon,
  iconColor,
  title,
  message,
  children,
  actions,
  onDismiss,
}: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
          <View style={styles.dialog}>
            <IconTile icon={icon} color={iconColor} />
            <AppText role="heading" variant="figure">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            {children}
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
