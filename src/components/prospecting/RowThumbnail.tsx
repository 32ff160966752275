import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toLatLon } from '../../domain/geo';
import type { ProspectingRow } from '../../domain/prospecting/rows';
import { colors, radius } from '../../theme';
import { OutlineThumbnail } from '../common/OutlineThumbnail';
import { AppText } from '../ui/AppText';
import { getRowSymbol } from './rowSymbol';

type Props = { row: ProspectingRow };

export function RowThumbnail({ row }: Props): ReactNode {
  if (row.dataset === 'parcels') {
    const rings = row.parcel.geometry.coordinates.flat().map((ring) => ring.map(toLatLon));
    return <OutlineThumbnail isClosed paths={rings} color={colors.accent} />;
  }
  const { code, backgroundColor, textColor } = getRowSymbol(row);
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <AppText variant="figure" allowFontScaling={false} style={{ color: textColor }}>
        {code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
