import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProspectingQuery } from '../../../domain/prospecting/query';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeExtent } from '../../../i18n/describeProspectingQuery';
import { describeRowCount } from '../../../i18n/describeProspectingRows';
import { colors, radius, shadows } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { ViewToggle } from '../ViewToggle';

type Props = { query: ProspectingQuery; rowCount: number; onShowList: () => void };

export function MapTitleBar({ query, rowCount, onShowList }: Props): ReactNode {
  const localization = useLocalization();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={localization.t('prospecting.map.backToList')}
        onPress={onShowList}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="rowTitle" numberOfLines={1}>
          {describeRowCount(query.dataset, rowCount, localization)}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={1}>
          {describeExtent(query.extent, localization)}
        </AppText>
      </View>
      <ViewToggle view="map" onToggle={onShowList} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    paddingLeft: 0,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  titles: { flex: 1, paddingRight: 6 },
});
