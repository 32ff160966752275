import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalization } from '../../hooks/useLocalization';
import { usePlatform } from '../../hooks/usePlatform';
import { useShowToast } from '../../hooks/useShowToast';
import type { SharedFile } from '../../platform/device';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';

type Props = { file: SharedFile };

/** The Save and Share buttons of a file. */
export function FileActions({ file }: Props): ReactNode {
  const { t } = useLocalization();
  const { sharing } = usePlatform();
  const showToast = useShowToast();
  const shareAction = useAsyncAction(() => sharing.shareFile(file));
  const saveAction = useAsyncAction(async () => {
    const outcome = await sharing.saveFile(file);
    if (outcome === 'saved') showToast(t('common.fileSaved'));
    if (outcome === 'duplicateName') showToast(t('common.duplicateFileName'), 'information');
  });

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('common.save')}
        isBusy={saveAction.isRunning}
        onPress={saveAction.run}
        style={styles.button}
      />
      <Button
        icon="share-outline"
        label={t('common.share')}
        isBusy={shareAction.isRunning}
        onPress={shareAction.run}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
