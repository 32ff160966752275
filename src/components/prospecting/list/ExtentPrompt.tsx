import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCriteriaActions } from '../../../hooks/useCriteriaActions';
import { useLocalization } from '../../../hooks/useLocalization';
import { useSelectedMunicipality } from '../../../hooks/useSelectedMunicipality';
import { spacing } from '../../../theme';
import { MunicipalityRow } from '../../common/MunicipalityRow';
import { AppText } from '../../ui/AppText';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { CurrentViewRow } from '../CurrentViewRow';

type Props = { onChooseMunicipality: () => void };

/** Lists the ways to select an extent, while the criteria have no usable one. */
export function ExtentPrompt({ onChooseMunicipality }: Props): ReactNode {
  const { t } = useLocalization();
  const { setExtent } = useCriteriaActions();
  const municipality = useSelectedMunicipality();
  return (
    <View style={styles.prompt}>
      <AppText role="heading" variant="figure">
        {t('prospecting.extent.startTitle')}
      </AppText>
      <AppText color="textMuted">{t('prospecting.extent.startMessage')}</AppText>
      <RowGroup style={styles.choices}>
        {municipality && (
          <MunicipalityRow
            municipality={municipality}
            onPress={() => setExtent({ kind: 'municipality', municipality })}
          />
        )}
        <ListRow
          icon="search"
          iconColor="information"
          title={t('prospecting.extent.chooseMunicipality')}
          subtitle={t('municipalities.searchLabel')}
          onPress={onChooseMunicipality}
        />
        <CurrentViewRow onSelect={setExtent} />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  choices: { marginTop: spacing.sm },
});
