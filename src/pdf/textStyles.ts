import { colors } from '../theme';

type TextStyle = {
  sizeMm: number;
  lineHeightMm: number;
  color: string;
  isBold?: boolean;
  letterSpacingMm?: number;
};

const STYLES = {
  title: { sizeMm: 6.4, lineHeightMm: 7.2, color: colors.text, isBold: true },
  label: {
    sizeMm: 2.6,
    lineHeightMm: 3.8,
    color: colors.textMuted,
    isBold: true,
    letterSpacingMm: 0.12,
  },
  figure: { sizeMm: 4.5, lineHeightMm: 5.6, color: colors.text, isBold: true },
  heading: { sizeMm: 4, lineHeightMm: 5.4, color: colors.text, isBold: true },
  field: { sizeMm: 3.6, lineHeightMm: 4.4, color: colors.text, isBold: true },
  secondary: { sizeMm: 3.2, lineHeightMm: 4.4, color: colors.textSecondary },
  cell: { sizeMm: 3, lineHeightMm: 4, color: colors.text },
  strongCell: { sizeMm: 3, lineHeightMm: 4, color: colors.text, isBold: true },
  caption: { sizeMm: 2.8, lineHeightMm: 3.9, color: colors.textMuted },
  small: { sizeMm: 2.5, lineHeightMm: 3.5, color: colors.textMuted },
  strongSmall: { sizeMm: 2.5, lineHeightMm: 3.5, color: colors.textSecondary, isBold: true },
};

export type TextStyleName = keyof typeof STYLES;

export const TEXT_STYLES: Record<TextStyleName, TextStyle> = STYLES;
