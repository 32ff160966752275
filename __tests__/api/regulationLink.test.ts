import { resolveRegulationLink } from '../../src/api/regulationLink';

const BASE_URL = 'https://gpu.test';
const FILES_URL = 'https://gpu.test/api/document/abc/files';

describe('resolveRegulationLink', () => {
  it.each([
    [
      'prefers urlfic, and opens it in the browser',
      { urlfic: 'http://city.test/plu.pdf', nomfic: 'a.pdf' },
      { kind: 'web', url: 'https://city.test/plu.pdf' },
    ],
    [
      'accepts a URL in nomfic',
      { nomfic: 'https://city.test/plu' },
      { kind: 'web', url: 'https://city.test/plu' },
    ],
    [
      'removes the fragment before encoding the file name',
      { nomfic: 'zone U.pdf#page=24' },
      { kind: 'pdf', url: `${FILES_URL}/zone%20U.pdf` },
    ],
    [
      'ignores an urlfic that is not HTTP',
      { urlfic: 'ftp://city.test/a.pdf', nomfic: 'a.pdf' },
      { kind: 'pdf', url: `${FILES_URL}/a.pdf` },
    ],
    [
      'falls back to the page of the plan',
      {},
      { kind: 'web', url: 'https://gpu.test/document/by-id/abc' },
    ],
    ['returns null without a plan id', { nomfic: 'a.pdf', gpu_doc_id: null }, null],
  ])('%s', (_name, overrides, expected) => {
    const properties = { urlfic: null, nomfic: null, gpu_doc_id: 'abc', ...overrides };

    expect(resolveRegulationLink(BASE_URL, properties)).toEqual(expected);
  });
});
