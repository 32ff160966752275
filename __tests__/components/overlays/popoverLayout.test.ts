import fc from 'fast-check';
import { computePopoverLayout } from '../../../src/components/overlays/popoverLayout';

const VIEWPORT = { width: 320, height: 640 };
const INSETS = { top: 47, bottom: 34 };

describe('computePopoverLayout', () => {
  it('opens above an anchor in the lower half of the screen', () => {
    const { arrowCenter } = computePopoverLayout({ x: 200, y: 400 }, VIEWPORT, INSETS);

    expect(arrowCenter.x).toBe(200);
    expect(arrowCenter.y).toBeLessThan(400);
  });

  it('opens below an anchor near the top of the screen', () => {
    const { arrowCenter } = computePopoverLayout({ x: 200, y: 120 }, VIEWPORT, INSETS);

    expect(arrowCenter.y).toBeGreaterThan(120);
  });

  it('keeps the card inside the safe area for every anchor', () => {
    const anchors = fc.record({ x: fc.nat(VIEWPORT.width), y: fc.nat(VIEWPORT.height) });

    fc.assert(
      fc.property(anchors, (anchor) => {
        const { card } = computePopoverLayout(anchor, VIEWPORT, INSETS);
        const top = 'top' in card ? card.top : VIEWPORT.height - card.bottom - card.maxHeight;

        expect(card.left).toBeGreaterThanOrEqual(0);
        expect(card.left + card.width).toBeLessThanOrEqual(VIEWPORT.width);
        expect(top).toBeGreaterThanOrEqual(INSETS.top);
        expect(top + card.maxHeight).toBeLessThanOrEqual(VIEWPORT.height - INSETS.bottom);
      }),
    );
  });
});
