import type { Building } from '../../domain/building';
import type { RecordList } from '../../domain/collections';
import type { Parcel } from '../../domain/parcel';
import { formatParcelLabel, stripLeadingZeros } from '../../domain/parcelReference';
import type { Localization } from '../../i18n/localization';
import { cadastreColors } from '../../theme/printColors';
import type { Block } from '../blocks/block';
import type { LegendItem } from '../blocks/legend';
import type { MapFeature } from '../map/mapFeatures';
import type { FramedImage } from '../map/mapFigure';
import type { PathStyle } from '../map/paths';
import { buildFigureBlocks } from './figureBlocks';
import {
  buildMeasuredAreaCard,
  buildMunicipalityCard,
  buildReferenceCard,
  buildRegisteredAreaCard,
} from './parcelCards';
import type { DocumentBody, DocumentSubject } from './parcelDocument';

export const CADASTRAL_FIGURE_HEIGHT_MM = 176;

/** The parcels or the buildings of a frame. `hidden` follows the user's settings. */
export type PlanLayer<Item> =
  ({ status: 'loaded' } & RecordList<Item>) | { status: 'overLimit' } | { status: 'hidden' };

type CadastralPlanData = {
  map: FramedImage;
  neighbors: PlanLayer<Parcel>;
  buildings: PlanLayer<Building>;
  showParcelNumbers: boolean;
};

function getRecords<Item>(layer: PlanLayer<Item>): Item[] {
  return layer.status === 'loaded' ? layer.records : [];
}

/** Numbers restart in each section, so a neighbour in another one is given with its section. */
function getNeighborLabel(neighbor: Parcel, parcel: Parcel): string {
  const isSameSection =
    neighbor.inseeCode === parcel.inseeCode &&
    neighbor.prefix === parcel.prefix &&
    neighbor.section === parcel.section;
  return isSameSection ? stripLeadingZeros(neighbor.number) : formatParcelLabel(neighbor);
}

function listFeatures({ parcel, baseMap }: DocumentSubject, data: CadastralPlanData): MapFeature[] {
  const palette = cadastreColors[baseMap];
  const boundaryStyle = {
    stroke: palette.boundary,
    strokeWidthMm: 0.2,
    casing: palette.boundaryCasing,
  };
  const buildingStyle = {
    stroke: palette.buildingOutline,
    strokeWidthMm: 0.18,
    fill: palette.building,
  };
  const buildingStyles: Record<Building['kind'], PathStyle> = {
    permanent: { ...buildingStyle, fillOpacity: 0.5 },
    light: { ...buildingStyle, fillOpacity: 0.2, isDashed: true },
  };

  const features: MapFeature[] = [];
  for (const { geometry, kind } of getRecords(data.buildings)) {
    features.push({ kind: 'area', geometry, style: buildingStyles[kind] });
  }
  const neighbors = getRecords(data.neighbors);
  for (const { geometry } of neighbors) {
    features.push({ kind: 'area', geometry, style: boundaryStyle });
  }
  for (const neighbor of data.showParcelNumbers ? neighbors : []) {
    features.push({
      kind: 'label',
      geometry: neighbor.geometry,
      text: getNeighborLabel(neighbor, parcel),
      color: palette.label,
      haloColor: palette.labelHalo,
    });
  }
  return features;
}

function listLegendItems(subject: DocumentSubject, data: CadastralPlanData): LegendItem[] {
  const { t } = subject.localization;
  const { boundary, boundaryCasing, building } = cadastreColors[subject.baseMap];
  const buildingKinds = new Set(getRecords(data.buildings).map(({ kind }) => kind));
  const items: LegendItem[] = [];
  if (getRecords(data.neighbors).length > 0) {
    const symbol = { kind: 'line', color: boundary, outlineColor: boundaryCasing } as const;
    items.push({ symbol, text: t('pdf.cadastralPlan.boundary') });
  }
  if (buildingKinds.has('permanent')) {
    items.push({
      symbol: { kind: 'area', color: building },
      text: t('pdf.cadastralPlan.building'),
    });
  }
  if (buildingKinds.has('light')) {
    const text = t('pdf.cadastralPlan.lightBuilding');
    items.push({ symbol: { kind: 'dashedLine', color: building }, text });
  }
  return items;
}

/** Says why a layer is absent or incomplete. Returns null when it is drawn whole. */
function describeOmission(
  name: 'parcels' | 'buildings',
  layer: PlanLayer<unknown>,
  { t }: Localization,
): string | null {
  const layerName = t(`pdf.cadastralPlan.layers.${name}`);
  if (layer.status !== 'loaded') return t(`pdf.cadastralPlan.${layer.status}`, { layerName });
  if (layer.skippedCount > 0) {
    return t('pdf.cadastralPlan.skipped', { layerName, count: layer.skippedCount });
  }
  return layer.records.length === 0 ? t('pdf.cadastralPlan.empty', { layerName }) : null;
}

export function buildCadastralPlan(
  subject: DocumentSubject,
  data: CadastralPlanData,
): DocumentBody {
  const { localization } = subject;
  const cards = [
    buildReferenceCard(subject),
    buildMunicipalityCard(subject),
    buildRegisteredAreaCard(subject),
    buildMeasuredAreaCard(subject),
  ];
  const blocks: Block[] = [
    { kind: 'cards', cards },
    ...buildFigureBlocks(subject, data.map, {
      features: listFeatures(subject, data),
      legendItems: listLegendItems(subject, data),
    }),
  ];
  const omissions = [
    describeOmission('parcels', data.neighbors, localization),
    describeOmission('buildings', data.buildings, localization),
  ].filter(Boolean);
  if (omissions.length > 0) blocks.push({ kind: 'note', text: omissions.join('\n') });
  return { blocks, disclaimer: localization.t('pdf.cadastralPlan.disclaimer') };
}
