import { useRef, type ComponentType, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SwipeRow, type IPropsSwipeRow } from 'react-native-swipe-list-view';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const BUTTON_WIDTH = 96;
/** The library's default of 2 points turns ordinary taps into swipes. */
const SWIPE_START_DISTANCE = 8;

/** The library's declaration omits `children`, although it requires two. */
const TypedSwipeRow = SwipeRow as ComponentType<
  Partial<IPropsSwipeRow<unknown>> & { children?: ReactNode; ref?: Ref<SwipeRow<unknown>> }
>;

type Props = {
  /** Names the row for screen readers, which reach the button without swiping. */
  deleteLabel: string;
  onDelete: () => void;
  children: ReactNode;
};

/** Reveals a delete button when `children` is swiped to the left. */
export function SwipeToDelete({ deleteLabel, onDelete, children }: Props): ReactNode {
  const { t } = useLocalization();
  const rowRef = useRef<SwipeRow<unknown>>(null);

  function handleDelete(): void {
    rowRef.current?.closeRow();
    onDelete();
  }

  return (
    <TypedSwipeRow
      ref={rowRef}
      disableRightSwipe
      directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
      recalculateHiddenLayout
      closeOnRowPress={false}
      rightOpenValue={-BUTTON_WIDTH}
      stopRightSwipe={-BUTTON_WIDTH}
    >
      <View style={styles.hiddenRow}>
        <Pressable
          role="button"
          aria-label={deleteLabel}
          onPress={handleDelete}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Icon name="trash-outline" color="onDark" />
          <AppText variant="caption" color="onDark">
            {t('common.delete')}
          </AppText>
        </Pressable>
      </View>
      <View style={styles.visibleRow}>{children}</View>
    </TypedSwipeRow>
  );
}

const styles = StyleSheet.create({
  hiddenRow: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  button: {
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.error,
  },
  pressed: { opacity: 0.8 },
  visibleRow: { backgroundColor: colors.surface },
});
