import type { ReactNode } from 'react';
import type { Municipality } from '../../domain/municipality';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { ListRow } from '../ui/ListRow';

type Props = { municipality: Municipality; isFlush?: boolean; onPress: () => void };

export function MunicipalityRow({ municipality, isFlush, onPress }: Props): ReactNode {
  const { t } = useLocalization();
  const { name, inseeCode, postcodes } = municipality;
  return (
    <ListRow
      isFlush={isFlush}
      icon="business-outline"
      iconColor="zoning"
      title={name}
      subtitle={joinDetails([
        postcodes.length === 1 ? postcodes[0] : null,
        t('municipalities.inseeCode', { inseeCode }),
      ])}
      onPress={onPress}
    />
  );
}
