export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { tag: 6, control: 12, card: 16, sheet: 20, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  mapControl: 48,
  button: 52,
  /** Tablets show the phone layout, centred at this width. */
  maxContentWidth: 640,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  floating: '0 3px 10px rgba(12, 24, 41, 0.28)',
  button: '0 4px 10px rgba(15, 118, 110, 0.25)',
  sheet: '0 -4px 20px rgba(12, 24, 41, 0.2)',
  focus: '0 0 0 3px rgba(15, 118, 110, 0.16)',
} as const;

/** Centres a block and limits its width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;
