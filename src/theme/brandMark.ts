/** The Arpent mark on a 48 × 48 grid: four skewed plots, the top-right one filled. */
export const brandMark = {
  size: 48,
  cornerRadius: 12,
  strokeWidth: 2,
  outlinePath: 'M10 13.5 L35 10 L38 34.5 L13 38 Z M22.5 11.75 L25.5 36.25 M11.5 25.75 L36.5 22.25',
  filledPlotPath: 'M22.5 11.75 L35 10 L36.5 22.25 L24 24 Z',
};
