import type { ParcelAddresses } from '../../../domain/address';
import { findInteriorPoint } from '../../../domain/geometry';
import type { MatrixReport } from '../../../domain/matrix';
import type { Verifiable } from '../../../domain/verifiable';
import { describeShare } from '../../../i18n/describeUrbanPlan';
import type { Localization } from '../../../i18n/localization';
import { colors } from '../../../theme';
import type { Block } from '../../blocks/block';
import type { KeyFigure } from '../../blocks/cards';
import type { FramedImage } from '../../map/mapFigure';
import { projectToFrame } from '../../map/mapFrame';
import {
  buildOmissionNotes,
  listCadastreFeatures,
  listCadastreLegendItems,
  type CadastreLayers,
} from '../cadastreLayers';
import { buildFigureBlocks } from '../figureBlocks';
import { MISSING_VALUE } from '../missingValue';
import { buildNotes } from '../noteBlocks';
import { buildMeasuredAreaCard, buildReferenceCard, buildRegisteredAreaCard } from '../parcelCards';
import type { DocumentBody, DocumentSubject } from '../parcelDocument';
import { listAreaDetails, listIdentificationDetails } from './matrixDetails';

export const MATRIX_FRAME = { heightMm: 80, minScale: 500 };
const SUBDIVISION_STYLE = {
  stroke: colors.navy,
  strokeWidthMm: 0.3,
  casing: colors.surface,
  isDashed: true,
};

type MatrixData = {
  map: FramedImage;
  layers: Verifiable<CadastreLayers>;
  report: MatrixReport;
  addresses: Verifiable<ParcelAddresses>;
};

function buildFootprintCard(
  { builtFootprint, measuredAreaM2 }: MatrixReport,
  localization: Localization,
): KeyFigure {
  const { t, formatLandArea } = localization;
  const label = t('matrix.builtFootprint');
  if (builtFootprint.status === 'notVerified') {
    return { label, value: MISSING_VALUE, detail: t('common.notVerified') };
  }
  const { totalM2 } = builtFootprint.value;
  if (totalM2 === 0) return { label, value: MISSING_VALUE, detail: t('matrix.noneOnPlan') };
  const share = describeShare(totalM2 / measuredAreaM2, localization);
  return { label, value: formatLandArea(totalM2), detail: t('matrix.builtShare', { share }) };
}

function buildMatrixFigure(subject: DocumentSubject, { map, layers, report }: MatrixData): Block[] {
  const { localization } = subject;
  const { t } = localization;
  const hasLayers = layers.status === 'verified';
  const features = hasLayers ? listCadastreFeatures(subject, layers.value) : [];
  const legendItems = hasLayers ? listCadastreLegendItems(subject, layers.value) : [];
  const notes = hasLayers
    ? buildOmissionNotes(layers.value, localization)
    : buildNotes([t('pdf.cadastralPlan.notVerified')]);

  const subdivisions = report.subdivisions.status === 'verified' ? report.subdivisions.value : [];
  const color = SUBDIVISION_STYLE.stroke;
  for (const { geometry, letter } of subdivisions) {
    const position = projectToFrame(findInteriorPoint(geometry), map.frame);
    features.push({ kind: 'area', geometry, style: SUBDIVISION_STYLE });
    if (letter) features.push({ kind: 'marker', position, label: letter, color });
  }
  if (subdivisions.length > 0) {
    legendItems.push({ symbol: { kind: 'dashedLine', color }, text: t('matrix.subdivision') });
  }
  const isParcelLabeled = subdivisions.length === 0;
  return [...buildFigureBlocks(subject, map, { features, legendItems, isParcelLabeled }), ...notes];
}

export function buildMatrixStatement(subject: DocumentSubject, data: MatrixData): DocumentBody {
  const { t } = subject.localization;
  const { report, addresses } = data;
  const { localityName, landUse } = report;
  const hasLocality = localityName.status === 'verified' && localityName.value !== null;
  const hasLandUse = landUse.status === 'verified' && landUse.value.status === 'known';
  const cards = [
    buildReferenceCard(subject),
    buildRegisteredAreaCard(subject),
    buildMeasuredAreaCard(subject),
    buildFootprintCard(report, subject.localization),
  ];
  return {
    blocks: [
      { kind: 'cards', cards },
      { kind: 'note', text: t('matrix.ownerNote') },
      ...buildMatrixFigure(subject, data),
      { kind: 'heading', text: t('parcel.identification') },
      { kind: 'details', items: listIdentificationDetails(subject, report, addresses) },
      { kind: 'heading', text: t('matrix.areas') },
      { kind: 'details', items: listAreaDetails(subject, report) },
    ],
    sources: [
      ...(hasLocality ? [{ name: t('pdf.sources.localities') }] : []),
      ...(hasLandUse ? [{ name: t('pdf.sources.transactions') }] : []),
    ],
    disclaimer: hasLandUse ? t('transactions.notice.reuseTerms') : undefined,
  };
}
