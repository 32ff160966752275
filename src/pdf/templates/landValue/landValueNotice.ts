import {
  LAND_VALUE_RADIUS_M,
  type CoveredLandValueReport,
  type LandValueReport,
} from '../../../domain/landValue';
import { MIN_REPRESENTATIVE_SAMPLE_SIZE } from '../../../domain/medianPrice';
import { joinDetails } from '../../../domain/text';
import { PROPERTY_TYPES, type PropertyType } from '../../../domain/transaction';
import { describeTransaction } from '../../../i18n/describeTransaction';
import type { Localization } from '../../../i18n/localization';
import type { Block } from '../../blocks/block';
import type { KeyFigure } from '../../blocks/cards';
import type { FramedImage } from '../../map/mapFigure';
import { buildFigureBlocks } from '../figureBlocks';
import { MISSING_VALUE } from '../missingValue';
import { buildNotes } from '../noteBlocks';
import { buildMunicipalityCard, buildReferenceCard } from '../parcelCards';
import type { DocumentBody, DocumentSubject } from '../parcelDocument';
import { listNearestSales, type ListedSale } from './listedSales';
import { buildMedianChart } from './medianChart';
import { buildSalesFigure } from './salesFigure';
import { buildNearbySalesTable, buildParcelSalesTable } from './salesTables';

type LandValueData = {
  report: LandValueReport;
  map: FramedImage;
  /** Frames the listed sales when they are too close together to be numbered on `map`. */
  closeMap: FramedImage | null;
};

function buildMedianCard(
  type: PropertyType,
  { medians }: CoveredLandValueReport,
  { t, formatPricePerM2 }: Localization,
): KeyFigure {
  const label = t(`transactions.notice.medians.${type}`);
  const median = medians[type];
  if (!median) return { label, value: MISSING_VALUE, detail: t('transactions.notice.noSample') };
  const sales = t('transactions.notice.saleCount', { count: median.sampleSize });
  const isRepresentative = median.sampleSize >= MIN_REPRESENTATIVE_SAMPLE_SIZE;
  return {
    label,
    value: formatPricePerM2(median.pricePerM2),
    detail: isRepresentative ? sales : t('transactions.notice.smallSample', { sales }),
  };
}

function buildLastSaleCard(
  { parcelTransactions }: CoveredLandValueReport,
  localization: Localization,
): KeyFigure {
  const { t, formatDate } = localization;
  const label = t('transactions.notice.lastSale');
  // The value of an exchange is not a sale price.
  const sale = parcelTransactions.find(({ kind }) => kind !== 'exchange');
  if (!sale) return { label, value: MISSING_VALUE, detail: t('transactions.notice.nonePublished') };
  const { price, property, remarks } = describeTransaction(sale, localization);
  return {
    label,
    value: price,
    detail: `${joinDetails([formatDate(sale.date, 'numeric'), property])}\n${remarks}`,
  };
}

function buildSummaryBlocks(report: CoveredLandValueReport, localization: Localization): Block[] {
  const { t } = localization;
  const { medians, isPartlyCovered, skippedCount } = report;
  const types = PROPERTY_TYPES.filter((type) => type !== 'commercial' || medians.commercial);
  const medianCards = types.map((type) => buildMedianCard(type, report, localization));
  const warnings = [
    isPartlyCovered && t('transactions.partlyCovered'),
    skippedCount > 0 && t('transactions.skipped', { count: skippedCount }),
  ];
  return [
    { kind: 'cards', cards: [...medianCards, buildLastSaleCard(report, localization)] },
    ...buildNotes(warnings, 'warning'),
  ];
}

async function buildParcelSalesBlocks(
  subject: DocumentSubject,
  { parcelTransactions }: CoveredLandValueReport,
): Promise<Block[]> {
  const { t } = subject.localization;
  const heading = { kind: 'heading', text: t('transactions.notice.parcelSales') } as const;
  if (parcelTransactions.length === 0) {
    return [heading, { kind: 'note', text: `${t('common.noData')}. ${t('transactions.none')}` }];
  }
  return [
    { ...heading, caption: t('transactions.notice.parcelSalesCaption') },
    await buildParcelSalesTable(subject, parcelTransactions),
  ];
}

async function buildNearbySalesBlocks(
  subject: DocumentSubject,
  report: CoveredLandValueReport,
  listedSales: ListedSale[],
): Promise<Block[]> {
  const { t, formatDate, formatDistance } = subject.localization;
  const text = t('transactions.notice.nearbySales', {
    radius: formatDistance(LAND_VALUE_RADIUS_M),
    startDate: formatDate(report.startDate, 'numeric'),
    endDate: formatDate(report.endDate, 'numeric'),
  });
  const totalCount = report.nearbyTransactions.length;
  if (totalCount === 0) {
    return [
      { kind: 'heading', text },
      { kind: 'note', text: t('transactions.notice.noNearbySale') },
    ];
  }
  const caption =
    listedSales.length < totalCount
      ? t('transactions.notice.truncated', { listedCount: listedSales.length, totalCount })
      : t('transactions.notice.listed', { count: totalCount });
  return [{ kind: 'heading', text, caption }, await buildNearbySalesTable(subject, listedSales)];
}

async function buildCloseView(
  subject: DocumentSubject,
  map: FramedImage,
  { center }: CoveredLandValueReport,
  sales: ListedSale[],
): Promise<Block[]> {
  const { t, formatScale } = subject.localization;
  const radiusM = sales.at(-1)?.distanceM ?? 0;
  return [
    {
      kind: 'heading',
      text: joinDetails([t('transactions.notice.closeView'), formatScale(map.frame.scale)]),
    },
    ...(await buildSalesFigure(subject, { map, center, radiusM, sales, numberedSales: sales })),
  ];
}

function buildNotCoveredNotice(subject: DocumentSubject, map: FramedImage): DocumentBody {
  const { t } = subject.localization;
  const statusCard: KeyFigure = {
    label: t('transactions.notice.sales'),
    value: t('common.notCovered'),
    tone: 'warning',
  };
  return {
    blocks: [
      {
        kind: 'cards',
        cards: [statusCard, buildReferenceCard(subject), buildMunicipalityCard(subject)],
      },
      ...buildNotes(
        [t('transactions.notCovered'), t('transactions.notice.notCoveredMeaning')],
        'warning',
      ),
      ...buildFigureBlocks(subject, map),
    ],
  };
}

export async function buildLandValueNotice(
  subject: DocumentSubject,
  { report, map, closeMap }: LandValueData,
): Promise<DocumentBody> {
  if (report.status === 'notCovered') return buildNotCoveredNotice(subject, map);
  const { localization } = subject;
  const { t, formatDate } = localization;
  const { center, latestDate, nearbyTransactions: sales } = report;
  const listedSales = listNearestSales(sales);
  const numberedSales = closeMap ? [] : listedSales;
  const name = t('pdf.sources.transactions');
  const date = latestDate && formatDate(latestDate, 'numeric');
  return {
    blocks: [
      ...buildSummaryBlocks(report, localization),
      ...(await buildSalesFigure(subject, {
        map,
        center,
        radiusM: LAND_VALUE_RADIUS_M,
        sales,
        numberedSales,
      })),
      ...buildMedianChart(report, localization),
      ...(await buildParcelSalesBlocks(subject, report)),
      ...(closeMap ? await buildCloseView(subject, closeMap, report, listedSales) : []),
      ...(await buildNearbySalesBlocks(subject, report, listedSales)),
      { kind: 'heading', text: t('transactions.notice.method') },
      ...buildNotes([t('transactions.notice.methodText'), t('transactions.notice.publicationLag')]),
    ],
    sources: [{ name: date ? t('transactions.notice.source', { name, date }) : name }],
    disclaimer: t('transactions.notice.reuseTerms'),
  };
}
