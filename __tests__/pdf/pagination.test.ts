import { paginateFragments, type Fragment } from '../../src/pdf/pagination';

function listPageHeights(fragments: Omit<Fragment, 'content'>[]) {
  const pages = paginateFragments(
    fragments.map((fragment) => ({ ...fragment, content: [] })),
    100,
  );
  return pages.map((page) => page.map(({ fragment }) => fragment.heightMm));
}

it('adds no page after one that is exactly full', () => {
  expect(listPageHeights([{ heightMm: 60 }, { heightMm: 40 }])).toEqual([[60, 40]]);
});

it('moves a heading to the page of what follows it', () => {
  const fragments = [{ heightMm: 80 }, { heightMm: 5, keepWithNext: true }, { heightMm: 20 }];

  expect(listPageHeights(fragments)).toEqual([[80], [5, 20]]);
});

it('splits a group that is taller than a page', () => {
  expect(listPageHeights([{ heightMm: 70, keepWithNext: true }, { heightMm: 60 }])).toEqual([
    [70],
    [60],
  ]);
});
