import type { PlanarPoint } from '../../domain/geo';
import type { ViewportSize } from '../../domain/viewport';

const MAX_CARD_WIDTH = 340;
const SCREEN_MARGIN = 8;
/** The distance from the anchor to the card, which holds the arrow. */
const ANCHOR_GAP = 26;
/** The card opens above the anchor, clear of the finger, whenever this height is free there. */
const TYPICAL_CARD_HEIGHT = 280;
/** Keeps the arrow off the card's rounded corners. */
const ARROW_INSET = 24;

/** All values are in points, from the edges of the viewport. */
type PopoverLayout = {
  card: { left: number; width: number; maxHeight: number } & ({ top: number } | { bottom: number });
  arrowCenter: PlanarPoint;
};

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The result ignores the card's height, so the card does not jump while its lines load. */
export function computePopoverLayout(
  anchor: PlanarPoint,
  viewport: ViewportSize,
  insets: { top: number; bottom: number },
): PopoverLayout {
  const width = Math.min(MAX_CARD_WIDTH, viewport.width - 2 * SCREEN_MARGIN);
  const maxLeft = viewport.width - SCREEN_MARGIN - width;
  const left = clampValue(anchor.x - width / 2, SCREEN_MARGIN, maxLeft);
  const arrowX = clampValue(anchor.x, left + ARROW_INSET, left + width - ARROW_INSET);

  const minY = insets.top + SCREEN_MARGIN;
  const maxY = viewport.height - insets.bottom - SCREEN_MARGIN;
  const edgeAbove = Math.min(anchor.y - ANCHOR_GAP, maxY);
  const edgeBelow = Math.max(anchor.y + ANCHOR_GAP, minY);
  const heightAbove = edgeAbove - minY;
  const heightBelow = maxY - edgeBelow;

  if (heightAbove >= Math.min(TYPICAL_CARD_HEIGHT, heightBelow)) {
    const card = { left, width, bottom: viewport.height - edgeAbove, maxHeight: heightAbove };
    return { card, arrowCenter: { x: arrowX, y: edgeAbove } };
  }
  const card = { left, width, top: edgeBelow, maxHeight: heightBelow };
  return { card, arrowCenter: { x: arrowX, y: edgeBelow } };
}
