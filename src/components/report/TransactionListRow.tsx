import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain/text';
import {
  listMainPremisesTypes,
  type PremisesType,
  type Transaction,
} from '../../domain/transaction';
import { useLocalization } from '../../hooks/useLocalization';
import { describeTransaction } from '../../i18n/describeTransaction';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const ICONS: Record<PremisesType | 'land', IconName> = {
  house: 'home-outline',
  flat: 'business-outline',
  commercial: 'storefront-outline',
  outbuilding: 'cube-outline',
  land: 'leaf-outline',
};

type Props = { transaction: Transaction };

export function TransactionListRow({ transaction }: Props): ReactNode {
  const localization = useLocalization();
  const text = describeTransaction(transaction, localization);
  return (
    <ListRow
      isFlush
      icon={ICONS[listMainPremisesTypes(transaction)[0] ?? 'land']}
      title={joinDetails([text.property, text.surface])}
      subtitle={joinDetails([localization.formatDate(transaction.date), text.remarks])}
      trailing={
        <View>
          <AppText
            variant="rowTitle"
            color={transaction.price === null ? 'textMuted' : 'accent'}
            align="right"
            style={styles.figure}
          >
            {text.price}
          </AppText>
          {text.pricePerM2 !== null && (
            <AppText variant="secondary" color="textMuted" align="right" style={styles.figure}>
              {text.pricePerM2}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
});
