import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, contentColumn, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Gradient } from '../ui/Gradient';
import { IconButton } from '../ui/IconButton';
import { Layer } from '../ui/Layer';

type Props = {
  title: string;
  subtitle: string;
  /** A button beside the title. */
  headerAction?: ReactNode;
  /** Tabs or fields under the title, on the gradient. */
  headerContent?: ReactNode;
  /** Fixed above the home bar, and above the keyboard. */
  footer?: ReactNode;
  /** Sheets, which cover the header and the footer too. */
  overlay?: ReactNode;
  /** Hides what lies under `overlay` from screen readers. By default, true when `overlay` is. */
  isCovered?: boolean;
  /** Usually a `ScreenScrollView` or a list. */
  children: ReactNode;
};

/** The frame of every screen above the map. */
export function Screen({
  title,
  subtitle,
  headerAction,
  headerContent,
  footer,
  overlay,
  isCovered = Boolean(overlay),
  children,
}: Props): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <Layer isCovered={!isFocused} style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAvoidingView
        collapsable={false}
        aria-hidden={isCovered}
        behavior="padding"
        style={styles.fill}
      >
        <Gradient name="header" style={{ paddingTop: insets.top }}>
          <View style={styles.header}>
            <View style={styles.titleRow}>
              <IconButton
                variant="onDark"
                icon="chevron-back"
                label={t('common.back')}
                onPress={navigation.goBack}
              />
              <View style={styles.fill}>
                <AppText role="heading" variant="title" color="onDark" numberOfLines={2}>
                  {title}
                </AppText>
                <AppText variant="secondary" color="onDarkMuted" numberOfLines={2}>
                  {subtitle}
                </AppText>
              </View>
              {headerAction}
            </View>
            {headerContent}
          </View>
        </Gradient>
        <View style={styles.body}>{children}</View>
        {footer && (
          <View style={styles.footerBar}>
            <View style={styles.footer}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
      <View style={[{ height: insets.bottom }, Boolean(footer) && styles.footerInset]} />
      {overlay}
    </Layer>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { ...contentColumn, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { ...contentColumn, flex: 1 },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footer: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  footerInset: { backgroundColor: colors.surface },
});
