import { buildParcel } from '../support/builders';
import {
  buildMunicipalityExtent,
  buildParcelFeature,
  buildViewExtent,
  getCqlFilter,
  startProspectingServer,
} from '../support/prospectingReplies';

const { bounds } = buildViewExtent(100);

it.each([
  ['10220', "code_insee='10220' AND code_dep='10' AND code_com='220'"],
  ['75118', "code_insee='75056' AND code_dep='75' AND code_com='056' AND code_arr='118'"],
  ['75056', "code_insee='75056' AND code_dep='75' AND code_com='056'"],
  ['97611', "code_insee='97611' AND code_dep='97' AND code_com='611'"],
])('selects municipality %s by its cadastre columns', async (inseeCode, expectedFilter) => {
  const { sources, requests } = await startProspectingServer({});

  await sources.parcels.findParcelsByNumber({ inseeCode, section: 'AB', number: '0001' });

  expect(getCqlFilter(requests[0])).toBe(`${expectedFilter} AND section='AB' AND numero='0001'`);
});

it.each([0, null])('reads a contenance of %s as no registered area', async (contenance) => {
  const { sources } = await startProspectingServer({
    parcelle: [buildParcelFeature({ contenance })],
  });

  const { records } = await sources.parcels.listParcelsInBounds(bounds);

  expect(records[0].registeredAreaM2).toBeNull();
});

it('returns a repeated parcel once', async () => {
  const { sources } = await startProspectingServer({
    parcelle: [buildParcelFeature(), buildParcelFeature()],
  });

  expect((await sources.parcels.listParcelsInBounds(bounds)).records).toHaveLength(1);
});

it('requests the parcels without a registered area along with an area range', async () => {
  const { sources, requests } = await startProspectingServer({});

  await sources.parcels.listParcels(buildMunicipalityExtent(), { minAreaM2: 500, maxAreaM2: 2000 });

  expect(getCqlFilter(requests[0])).toContain(
    '((contenance>=500 AND contenance<=2000) OR (((contenance IS NULL) OR (contenance<=0))))',
  );
});

it('looks up the distinct numbers of a section in one condition', async () => {
  const { sources, requests } = await startProspectingServer({});

  await sources.parcels.listParcelsByNumber(
    ['0930', '0931', '0930'].map((number) => ({ inseeCode: '12202', section: 'AK', number })),
  );

  expect(requests.map(getCqlFilter)).toEqual([
    expect.stringContaining("section='AK' AND numero IN ('0930','0931')"),
  ]);
});

it('files a section under its arrondissement', async () => {
  const properties = {
    code_insee: '13055',
    code_arr: '203',
    nom_com: 'Marseille',
    com_abs: '812',
    section: '0D',
  };
  const { sources } = await startProspectingServer({ feuille: [{ properties }] });

  const { records } = await sources.parcels.listSections(bounds);

  expect(records).toEqual([
    { inseeCode: '13203', municipality: 'Marseille', prefix: '812', section: '0D' },
  ]);
});

it('returns the latest edition among the sheets of a section', async () => {
  const feuille = ['2026-06-01', null, '2025-01-01'].map((edition) => ({
    properties: { edition },
  }));
  const { sources } = await startProspectingServer({ feuille });

  expect(await sources.parcels.fetchEditionDate(buildParcel())).toBe('2026-06-01');
});
