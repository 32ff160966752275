/** Every length in src/pdf/ is in millimetres on paper, unless its name says otherwise. */
export const PAGE_MARGIN_MM = 12;

/** A4, less 3 mm of height: a page that fills its sheet exactly can print a blank one after it. */
export const PAGE_SIZES = {
  portrait: { widthMm: 210, heightMm: 294 },
  landscape: { widthMm: 297, heightMm: 207 },
};

export type Orientation = keyof typeof PAGE_SIZES;

export function getContentWidth(orientation: Orientation): number {
  return PAGE_SIZES[orientation].widthMm - 2 * PAGE_MARGIN_MM;
}
