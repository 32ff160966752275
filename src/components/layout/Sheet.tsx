import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { SheetBackground, SheetHandle } from './sheetParts';

const FADE_DURATION_MS = 160;
/** The sheet follows only vertical drags, and leaves horizontal ones to sliders and chip rows. */
const DRAG_THRESHOLDS: [number, number] = [-10, 10];

type Props = {
  title: string;
  subtitle?: string;
  /** The heights to which the sheet snaps, in points or `%`. By default it fits its content. */
  snapPoints?: (number | string)[];
  /** False leaves the map behind the sheet visible and usable. */
  isModal?: boolean;
  /** Hides the sheet from screen readers while another one covers it. */
  isCovered?: boolean;
  /** Fixed under the scrolling content. Needs exactly one snap point. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/** A draggable bottom sheet, open while mounted. Render it last in a full-screen view. */
export function Sheet({
  title,
  subtitle,
  snapPoints,
  isModal = true,
  isCovered = false,
  footer,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  useBackHandler(onClose);
  const bottomPadding = { paddingBottom: insets.bottom + spacing.md };

  return (
    <Animated.View
      collapsable={false}
      aria-hidden={isCovered}
      accessibilityViewIsModal={isModal}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      {isModal && (
        <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />
        </Animated.View>
      )}
      <BottomSheet
        accessible={false}
        snapPoints={snapPoints}
        enableDynamicSizing={!snapPoints}
        enablePanDownToClose
        activeOffsetY={DRAG_THRESHOLDS}
        failOffsetX={DRAG_THRESHOLDS}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.sm}
        onClose={onClose}
        style={{ marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2) }}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
          <View>
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                {subtitle !== undefined && (
                  <AppText variant="secondary" color="textMuted" numberOfLines={2}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton
                variant="muted"
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
          <View style={[styles.content, !footer && bottomPadding]}>{children}</View>
        </BottomSheetScrollView>
        {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: 10,
    paddingBottom: spacing.md,
    backgroundColor: colors.surface,
  },
  titles: { flex: 1, alignSelf: 'center' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
