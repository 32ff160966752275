import type { Markup } from './markup';

export const BLOCK_GAP_MM = 4;

/** A full-width strip of a block, drawn from (0, 0). Pages break only between fragments. */
export type Fragment = {
  content: Markup | Markup[];
  heightMm: number;
  /** Dropped at the top of a page. */
  gapBeforeMm?: number;
  /** Replaces the `gapBeforeMm` of the next fragment. */
  gapAfterMm?: number;
  keepWithNext?: boolean;
  /** Drawn above this fragment when it starts a page. */
  repeatedHeader?: Fragment;
};

type PositionedFragment = { fragment: Fragment; y: number };

function getGap(previous: Fragment | undefined, next: Fragment): number {
  return previous ? (previous.gapAfterMm ?? next.gapBeforeMm ?? 0) : 0;
}

/** Returns the height of the fragment at `startIndex` and of those that must follow it. */
function measureGroup(fragments: Fragment[], startIndex: number): number {
  let heightMm = 0;
  let previous: Fragment | undefined;
  for (let index = startIndex; !previous || previous.keepWithNext; index++) {
    const fragment = fragments[index];
    if (!fragment) break;
    heightMm += getGap(previous, fragment) + fragment.heightMm;
    previous = fragment;
  }
  return heightMm;
}

/** Fills pages of `pageHeightMm` in order. No page is empty, unless `fragments` is. */
export function paginateFragments(
  fragments: Fragment[],
  pageHeightMm: number,
): PositionedFragment[][] {
  let page: PositionedFragment[] = [];
  const pages = [page];
  let y = 0;

  function appendFragment(fragment: Fragment): void {
    page.push({ fragment, y });
    y += fragment.heightMm;
  }

  fragments.forEach((fragment, index) => {
    const previous = fragments[index - 1];
    y += getGap(previous, fragment);
    // Inside a group, a break occurs only when the group is taller than a page.
    const requiredMm = previous?.keepWithNext ? fragment.heightMm : measureGroup(fragments, index);
    if (previous && y + requiredMm > pageHeightMm) {
      page = [];
      pages.push(page);
      y = 0;
      if (fragment.repeatedHeader) appendFragment(fragment.repeatedHeader);
    }
    appendFragment(fragment);
  });
  return pages;
}
