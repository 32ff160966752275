import { joinDetails } from '../domain/text';
import { listMainPremisesTypes, type Transaction } from '../domain/transaction';
import type { Localization } from './localization';

type TransactionText = {
  /** Such as "House", "2 flats + Business unit" or "Land". */
  property: string;
  /** The floor area in m², or the land area in the chosen unit for a sale without premises. */
  surface: string | null;
  /** What sets the price apart: a kind other than a plain sale, several parcels. Can be empty. */
  remarks: string;
  price: string;
  pricePerM2: string | null;
};

export function describeTransaction(
  transaction: Transaction,
  { t, formatSquareMeters, formatLandArea, formatPrice, formatPricePerM2 }: Localization,
): TransactionText {
  const { kind, parcels, price, pricePerM2 } = transaction;
  const premises = listMainPremisesTypes(transaction).map((type) =>
    t(`transactions.premises.${type}`, { count: transaction.premisesCounts[type] }),
  );
  const surfaceM2 = premises.length > 0 ? transaction.builtSurfaceM2 : transaction.landSurfaceM2;
  const formatSurface = premises.length > 0 ? formatSquareMeters : formatLandArea;
  return {
    property: premises.join(' + ') || t('transactions.land'),
    surface: surfaceM2 === null ? null : formatSurface(surfaceM2),
    remarks: joinDetails([
      kind === 'sale' ? null : t(`transactions.kinds.${kind}`),
      parcels.length > 1 ? t('transactions.parcelCount', { count: parcels.length }) : null,
    ]),
    price: price === null ? t('transactions.noPrice') : formatPrice(price),
    pricePerM2: pricePerM2 === null ? null : formatPricePerM2(pricePerM2),
  };
}
