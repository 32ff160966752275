import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

type Props = ViewProps & {
  /** Keeps VoiceOver inside this layer. TalkBack relies on `isCovered` of the layers below. */
  isModal?: boolean;
  /** Hides this layer from screen readers. */
  isCovered?: boolean;
};

/** A view that fills its parent, stacked with others. */
export function Layer({
  isModal = false,
  isCovered = false,
  style,
  ...viewProps
}: Props): ReactNode {
  return (
    <View
      // Otherwise a change of `aria-hidden` reparents the native children, which resets a map.
      collapsable={false}
      aria-hidden={isCovered}
      accessibilityViewIsModal={isModal && !isCovered}
      style={[StyleSheet.absoluteFill, style]}
      {...viewProps}
    />
  );
}
