import type { Building } from '../../domain/building';
import type { RecordList } from '../../domain/collections';
import type { Parcel } from '../../domain/parcel';
import { formatParcelLabel, stripLeadingZeros } from '../../domain/parcelReference';
import type { Localization } from '../../i18n/localization';
import { cadastreColors } from '../../theme/printColors';
import type { Block } from '../blocks/block';
import type { LegendItem } from '../blocks/legend';
import type { MapFeature } from '../map/mapFeatures';
import type { PathStyle } from '../map/paths';
import { buildNotes } from './noteBlocks';
import type { DocumentSubject } from './parcelDocument';

/** The parcels or the buildings of a frame. `hidden` follows the user's settings. */
export type PlanLayer<Item> =
  ({ status: 'loaded' } & RecordList<Item>) | { status: 'overLimit' } | { status: 'hidden' };

export type CadastreLayers = {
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

export function listCadastreFeatures(
  { parcel, baseMap }: DocumentSubject,
  layers: CadastreLayers,
): MapFeature[] {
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
  for (const { geometry, kind } of getRecords(layers.buildings)) {
    features.push({ kind: 'area', geometry, style: buildingStyles[kind] });
  }
  const neighbors = getRecords(layers.neighbors);
  for (const { geometry } of neighbors) {
    features.push({ kind: 'area', geometry, style: boundaryStyle });
  }
  for (const neighbor of layers.showParcelNumbers ? neighbors : []) {
    features.push({
      kind: 'label',
      geometry: neighbor.geometry,
      text: getNeighborLabel(neighbor, parcel),
      style: 'strongSmall',
      color: palette.label,
      haloColor: palette.labelHalo,
    });
  }
  return features;
}

export function listCadastreLegendItems(
  subject: DocumentSubject,
  layers: CadastreLayers,
): LegendItem[] {
  const { t } = subject.localization;
  const { boundary, boundaryCasing, building } = cadastreColors[subject.baseMap];
  const buildingKinds = new Set(getRecords(layers.buildings).map(({ kind }) => kind));
  const items: LegendItem[] = [];
  if (getRecords(layers.neighbors).length > 0) {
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

export function buildOmissionNotes(layers: CadastreLayers, localization: Localization): Block[] {
  return buildNotes([
    describeOmission('parcels', layers.neighbors, localization),
    describeOmission('buildings', layers.buildings, localization),
  ]);
}
