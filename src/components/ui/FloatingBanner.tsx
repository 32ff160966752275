import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { spacing } from '../../theme';
import { Banner, type BannerProps } from './Banner';

export type BannerPosition = { top: DimensionValue } | { bottom: DimensionValue };

type Props = BannerProps & { position: BannerPosition };

/** A toast or a tooltip above every screen. Touches pass through it. */
export function FloatingBanner({ position, ...bannerProps }: Props): ReactNode {
  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      pointerEvents="none"
      style={[styles.container, position]}
    >
      <Banner {...bannerProps} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
