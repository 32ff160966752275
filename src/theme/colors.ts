export const colors = {
  text: '#0f172a',
  textSecondary: '#475569',
  textMuted: '#5b6b82',
  background: '#f4f6fb',
  surface: '#ffffff',
  surfaceMuted: '#f8fafc',
  surfacePressed: '#eef2f7',
  border: '#e2e8f0',
  inputBorder: '#cbd5e1',

  accent: '#0f766e',
  accentPressed: '#115e59',
  accentTint: '#e6f7f4',
  accentTintStrong: '#ccfbf1',

  navy: '#0c1829',
  gold: '#fcd34d',
  goldDark: '#c9a227',
  goldTint: '#fffbeb',
  mint: '#5eead4',

  zoning: '#7c3aed',
  warning: '#b45309',
  success: '#047857',
  information: '#1d4ed8',
  error: '#b91c1c',
  warningTint: '#fef3dc',
  informationTint: '#e7eefe',

  onDark: '#ffffff',
  onDarkMuted: '#dbe7ee',
  onDarkError: '#fca5a5',
  onDarkSurface: 'rgba(255, 255, 255, 0.12)',
  onDarkBorder: 'rgba(255, 255, 255, 0.2)',
  /** Panels and labels that float over the map. */
  darkPanel: 'rgba(12, 24, 41, 0.95)',
  darkLabel: 'rgba(12, 24, 41, 0.7)',
  backdrop: 'rgba(12, 24, 41, 0.5)',
  transparent: 'rgba(0, 0, 0, 0)',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  header: { colors: ['#0c1829', '#1a4d6e', '#0f766e'], locations: [0, 0.6, 1] },
  button: { colors: [colors.accent, colors.accentPressed], locations: [0, 1] },
} as const;

/** `hexColor` has the form `#rrggbb`, and `opacity` goes from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
  return `rgba(${channels.join(', ')}, ${opacity})`;
}
