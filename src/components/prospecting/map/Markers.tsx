import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProspectingRow } from '../../../domain/prospecting/rows';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeRowAddress } from '../../../i18n/describeProspectingRows';
import { colors, radius, selectionStyle, sizes } from '../../../theme';
import { MapDot } from '../../map/MapDot';
import { AppText } from '../../ui/AppText';
import { getRowSymbol } from '../rowSymbol';

type RowMarkerProps = { row: ProspectingRow; isSelected: boolean };

export function RowMarker({ row, isSelected }: RowMarkerProps): ReactNode {
  const localization = useLocalization();
  const symbol = row.dataset === 'parcels' ? null : getRowSymbol(row);
  return (
    <View
      accessible
      role="button"
      aria-label={describeRowAddress(row.address, localization)}
      style={styles.target}
    >
      <View style={isSelected && styles.selectionRing}>
        {symbol ? (
          <View style={[styles.disc, { backgroundColor: symbol.backgroundColor }]}>
            <AppText variant="control" allowFontScaling={false} style={{ color: symbol.textColor }}>
              {symbol.code}
            </AppText>
          </View>
        ) : (
          <MapDot color={colors.accent} />
        )}
      </View>
    </View>
  );
}

type ClusterMarkerProps = { rowCount: number };

export function ClusterMarker({ rowCount }: ClusterMarkerProps): ReactNode {
  const { t, formatNumber } = useLocalization();
  // From 32 points for one digit to 44 for four.
  const size = 28 + 4 * String(rowCount).length;
  return (
    <View
      accessible
      role="button"
      aria-label={t('prospecting.map.cluster', { rowCount })}
      style={styles.target}
    >
      <View style={[styles.disc, { width: size, height: size }]}>
        <AppText variant="caption" color="onDark" allowFontScaling={false}>
          {formatNumber(rowCount)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.navy,
  },
  selectionRing: {
    padding: 4,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: selectionStyle.casingColor,
    backgroundColor: selectionStyle.color,
  },
});
