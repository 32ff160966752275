import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInLeft,
  SlideOutLeft,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocalization } from '../../hooks/useLocalization';
import { colors } from '../../theme';
import { Layer } from '../ui/Layer';

const DURATION_MS = 220;
/** A drag of this many points starts moving the drawer, and a longer one closes it. */
const DRAG_START_DISTANCE = 16;
const DRAG_CLOSE_DISTANCE = 70;

type Props = { onClose: () => void; children: ReactNode };

/** A panel on the left, open while mounted. A drag, a tap outside or Android Back closes it. */
export function Drawer({ onClose, children }: Props): ReactNode {
  const { t } = useLocalization();
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useBackHandler(onClose);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-DRAG_START_DISTANCE)
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }) => {
      if (translationX < -DRAG_CLOSE_DISTANCE) onClose();
      else offset.set(withTiming(0));
    });

  return (
    <Layer isModal>
      <Animated.View
        entering={FadeIn.duration(DURATION_MS)}
        exiting={FadeOut.duration(DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        entering={SlideInLeft.duration(DURATION_MS)}
        exiting={SlideOutLeft.duration(DURATION_MS)}
        style={styles.container}
      >
        <GestureDetector gesture={dragGesture} touchAction="pan-y">
          <Animated.View style={[styles.panel, dragStyle]}>{children}</Animated.View>
        </GestureDetector>
      </Animated.View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, width: '85%', maxWidth: 340 },
  panel: { flex: 1, backgroundColor: colors.background },
});
