import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors, spacing } from '../../theme';
import type { PdfViewProps } from '../platform';

const FIT_WIDTH = 0;
/** Zoning plans are drawn on A0 sheets. */
const MAX_SCALE = 12;

/** Memoised, because Android reloads the document on every prop update. */
export const NativePdfView = memo(function NativePdfView({
  uri,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      spacing={spacing.sm}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={styles.viewer}
    />
  );
});

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.border },
});
