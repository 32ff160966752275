import type { MunicipalitySource } from '../../src/api/municipalitySource';
import type { Municipality } from '../../src/domain/municipality';
import { createTextMatcher, normalizeText } from '../../src/domain/text';
import type { Fixture } from '../fixtures/fixture';
import { NEIGHBOR_MUNICIPALITIES } from '../fixtures/municipalities';
import { simulateRequest, type FakeContext } from './fakeContext';

export function createFakeMunicipalitySource(context: FakeContext): MunicipalitySource {
  function listMunicipalities(): Fixture['municipality'][] {
    return [context.fixture.municipality, ...Object.values(NEIGHBOR_MUNICIPALITIES)];
  }

  function findByText(text: string): Municipality[] {
    if (normalizeText(text) === '') return [];
    const code = text.replace(/\s/g, '');
    const matchesText = createTextMatcher(text);
    return listMunicipalities().filter(
      ({ inseeCode, postcodes, name }) =>
        inseeCode === code || postcodes.includes(code) || matchesText(normalizeText(name)),
    );
  }

  return {
    searchMunicipalities: (text, signal) =>
      simulateRequest(
        context,
        'municipalities',
        { getRecords: () => findByText(text), empty: [] },
        signal,
      ),

    listFormerCodes: (_inseeCode, signal) =>
      simulateRequest<string[]>(
        context,
        'municipalities',
        { getRecords: () => [], empty: [] },
        signal,
      ),
  };
}
