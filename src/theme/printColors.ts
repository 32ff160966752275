import type { BaseMap } from '../domain/mapLayers';
import type { PropertyType } from '../domain/transaction';
import { colors } from './colors';
import { zoneColors } from './dataColors';

type CadastreColors = {
  boundary: string;
  boundaryCasing: string;
  building: string;
  buildingOutline: string;
  label: string;
  labelHalo: string;
};

/** Light lines stay legible on aerial photographs, and dark lines on the plan. */
export const cadastreColors: Record<BaseMap, CadastreColors> = {
  satellite: {
    boundary: colors.onDark,
    boundaryCasing: colors.darkLabel,
    building: '#fb923c',
    buildingOutline: '#fdba74',
    label: colors.onDark,
    labelHalo: colors.navy,
  },
  plan: {
    boundary: '#6b6a58',
    boundaryCasing: 'rgba(255, 255, 255, 0.5)',
    building: '#cfa98a',
    buildingOutline: '#a07c5e',
    label: colors.textSecondary,
    labelHalo: colors.surface,
  },
};

/** The official colour of each zone type, then shades that tell zones of one type apart. */
export const zoneShades: Record<keyof typeof zoneColors, string[]> = {
  U: [zoneColors.U, '#f97316', '#9d174d', '#f472b6', '#92400e'],
  AU: [zoneColors.AU, '#feccbe', '#d8b4fe'],
  A: [zoneColors.A, '#ca8a04', '#fef9c3'],
  N: [zoneColors.N, '#065f46', '#bef264', '#2dd4bf'],
  open: [zoneColors.open],
  activities: [zoneColors.activities],
  closed: [zoneColors.closed],
  nationalRules: [zoneColors.nationalRules],
  unknown: [zoneColors.unknown],
};

export const propertyTypeColors: Record<PropertyType, string> = {
  house: colors.accent,
  flat: '#1e3a8a',
  commercial: colors.goldDark,
};

/** The colours of status cells and notes. */
export const toneColors = {
  neutral: colors.textMuted,
  success: colors.success,
  warning: colors.warning,
  error: colors.error,
};

export type Tone = keyof typeof toneColors;
