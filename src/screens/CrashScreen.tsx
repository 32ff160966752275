import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/ui/EmptyState';
import { useLocalization } from '../hooks/useLocalization';
import { useServices } from '../hooks/useServices';
import { colors } from '../theme';

type Props = { onRestart: () => void };

export function CrashScreen({ onRestart }: Props): ReactNode {
  const { t } = useLocalization();
  const { selection, drawing, queryClient } = useServices();

  /** Drops the in-memory state that can have caused the error. Stored records are untouched. */
  function handleRestart(): void {
    selection.clearSelection();
    drawing.stopDrawing();
    queryClient.removeQueries({ fetchStatus: 'idle' });
    onRestart();
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="dark" />
      <EmptyState
        tone="warning"
        icon="construct-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), icon: 'refresh', onPress: handleRestart }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
});
