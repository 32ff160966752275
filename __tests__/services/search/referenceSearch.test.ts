import { parseParcelReference } from '../../../src/domain/parcelReference';
import { searchByReference } from '../../../src/services/search/referenceSearch';
import { buildParcel } from '../../support/builders';
import { startTestServices } from '../../support/testEnvironment';

describe('searchByReference', () => {
  async function searchAmong(parcelIds, text) {
    const { services, sources } = await startTestServices();
    sources.parcels.findParcelsByNumber = async () => parcelIds.map((id) => buildParcel({ id }));
    return searchByReference(services, parseParcelReference(text));
  }

  it('prefers the parcel under the typed prefix', async () => {
    const result = await searchAmong(['10220073AL0104', '10220000AL0104'], '10220 AL 104');

    expect(result.parcel.id).toBe('10220000AL0104');
  });

  it('tries every prefix when 000 finds nothing', async () => {
    const result = await searchAmong(['31555815AB0207'], '31555 AB 207');

    expect(result.parcel.id).toBe('31555815AB0207');
  });

  it('never substitutes another prefix for a typed one', async () => {
    const result = await searchAmong(['31555815AB0207'], '31555 816 AB 207');

    expect(result.status).toBe('notFound');
  });

  it('lets the user choose among arrondissements', async () => {
    const result = await searchAmong(['69385000AL0005', '69382000AL0005'], '69123 AL 5');

    expect(result.parcels.map((parcel) => parcel.id)).toEqual(['69382000AL0005', '69385000AL0005']);
  });

  it('suggests section A for OA', async () => {
    const result = await searchAmong([], '10220 OA 12');

    expect(result.suggestion.section).toBe('0A');
  });
});
