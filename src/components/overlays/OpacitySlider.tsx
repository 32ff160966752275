import Slider from '@react-native-community/slider';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

const STEP_PERCENT = 5;

type Props = {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  opacity: number;
  /** Called on release only: each change of opacity makes iOS add the map's layers again. */
  onChange: (opacity: number) => void;
};

export function OpacitySlider({ label, opacity, onChange }: Props): ReactNode {
  const { formatPercent } = useLocalization();
  const [draggedOpacity, setDraggedOpacity] = useState<number | null>(null);
  const isDraggingRef = useRef(false);
  // Keeps the pan gesture of the enclosing sheet from cancelling the drag on Android.
  const nativeGesture = useMemo(
    () =>
      Gesture.Native()
        .shouldActivateOnStart(true)
        .disallowInterruption(true)
        .shouldCancelWhenOutside(false),
    [],
  );

  function handleSlidingStart(): void {
    isDraggingRef.current = true;
  }

  /** VoiceOver changes the value without a drag, so no release follows. */
  function handleValueChange(percent: number): void {
    if (isDraggingRef.current) setDraggedOpacity(percent / 100);
    else onChange(percent / 100);
  }

  function handleSlidingComplete(percent: number): void {
    isDraggingRef.current = false;
    onChange(percent / 100);
    setDraggedOpacity(null);
  }

  return (
    <View style={styles.row}>
      <GestureDetector gesture={nativeGesture}>
        {/* The gesture needs a native view, and the slider's own wrapper can be flattened. */}
        <View collapsable={false} style={styles.track}>
          <Slider
            accessibilityLabel={label}
            minimumValue={0}
            maximumValue={100}
            step={STEP_PERCENT}
            tapToSeek
            value={Math.round(opacity * 100)}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.inputBorder}
            thumbTintColor={colors.accent}
            onSlidingStart={handleSlidingStart}
            onValueChange={handleValueChange}
            onSlidingComplete={handleSlidingComplete}
            style={styles.slider}
          />
        </View>
      </GestureDetector>
      <AppText variant="secondaryStrong" color="textSecondary" align="right" style={styles.value}>
        {formatPercent(draggedOpacity ?? opacity)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  track: { flex: 1 },
  slider: { height: sizes.touchTarget },
  value: { minWidth: sizes.touchTarget, fontVariant: ['tabular-nums'] },
});
