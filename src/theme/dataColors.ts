import type { ShapeColor } from '../domain/shape';
import type { SectorType, ZoneType } from '../domain/zone';
import { colors } from './colors';

/** A gold stroke over a navy casing stays legible on both base maps. */
export const selectionStyle = { color: colors.gold, casingColor: colors.navy, fillOpacity: 0.4 };

export const energyClassColors = {
  A: { background: '#00794f', text: colors.onDark },
  B: { background: '#52b153', text: colors.text },
  C: { background: '#a5cc74', text: colors.text },
  D: { background: '#f4e70f', text: colors.text },
  E: { background: '#f0b40f', text: colors.text },
  F: { background: '#eb8235', text: colors.text },
  G: { background: '#d7221f', text: colors.onDark },
};

/** The zone colours are those of the Géoportail de l'urbanisme. */
export const zoneColors: Record<ZoneType | SectorType | 'unknown', string> = {
  U: '#e60000',
  AU: '#ff6565',
  A: '#ffff00',
  N: '#56aa02',
  open: '#e60000',
  activities: '#a855f7',
  closed: '#56aa02',
  nationalRules: '#94a3b8',
  unknown: '#94a3b8',
};

export const shapeColors: Record<ShapeColor, string> = {
  blue: '#0284c7',
  red: '#dc2626',
  orange: '#ea580c',
  green: '#16a34a',
  purple: '#7c3aed',
  pink: '#db2777',
};
