import type { BaseMap } from '../domain/mapLayers';
import { colors } from './colors';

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

/** The colours of status cells and notes. */
export const toneColors = {
  neutral: colors.textMuted,
  success: colors.success,
  warning: colors.warning,
  error: colors.error,
};

export type Tone = keyof typeof toneColors;
