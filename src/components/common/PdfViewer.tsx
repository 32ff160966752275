import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { usePlatform } from '../../hooks/usePlatform';
import { colors, radius, spacing } from '../../theme';
import { Screen } from '../layout/Screen';
import { ScreenScrollView } from '../layout/ScreenScrollView';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { FileActions } from './FileActions';

type Props = { title: string; subtitle: string; uri: string };

/** A whole screen that shows a local PDF, with its page indicator, Save and Share. */
export function PdfViewer({ title, subtitle, uri }: Props): ReactNode {
  const { t } = useLocalization();
  const { PdfView } = usePlatform();
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  const handlePageChange = useCallback(
    (pageNumber: number, pageCount: number) => setPosition({ pageNumber, pageCount }),
    [],
  );

  if (hasFailed) {
    return (
      <Screen title={title} subtitle={subtitle}>
        <ScreenScrollView>
          <EmptyState
            tone="warning"
            icon="document-outline"
            title={t('common.viewer.failedTitle')}
            message={t('common.viewer.failedMessage')}
            action={{
              label: t('common.retry'),
              icon: 'refresh',
              onPress: () => setHasFailed(false),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={<FileActions file={{ uri, mimeType: 'application/pdf' }} />}
    >
      <PdfView uri={uri} onPageChange={handlePageChange} onError={handleError} />
      <View style={styles.indicator}>
        <AppText variant="caption" color="onDark">
          {position ? t('common.viewer.page', position) : t('common.loading')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.darkPanel,
    pointerEvents: 'none',
  },
});
