import { buildParcel } from '../support/builders';
import {
  buildMunicipalityExtent,
  buildParcelFeature,
  buildViewExtent,
  getCqlFilter,
  startProspectingServer,
} from '../support/prospectingReplies';
import { buildFeatureCollection, startProviderServer } from '../support/providerServer';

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

it('lists each section once, under the arrondissement code in Paris', async () => {
  const parisSheet = {
    code_insee: '75056',
    code_arr: '118',
    nom_com: 'Paris',
    com_abs: '000',
    section: 'BJ',
  };
  const suburbSheet = {
    code_insee: '93070',
    code_arr: '000',
    nom_com: 'Saint-Ouen',
    com_abs: '000',
    section: '0A',
  };
  const { sources } = await startProviderServer(() =>
    buildFeatureCollection(
      [parisSheet, parisSheet, suburbSheet].map((properties) => ({ properties })),
    ),
  );

  const { records: sections } = await sources.parcels.listSections({
    west: 2.33,
    south: 48.89,
    east: 2.35,
    north: 48.91,
  });

  expect(sections).toEqual([
    { inseeCode: '75118', municipality: 'Paris', prefix: '000', section: 'BJ' },
    { inseeCode: '93070', municipality: 'Saint-Ouen', prefix: '000', section: '0A' },
  ]);
});

it('returns the latest edition among the sheets of a section', async () => {
  const feuille = ['2026-06-01', null, '2025-01-01'].map((edition) => ({
    properties: { edition },
  }));
  const { sources } = await startProspectingServer({ feuille });

  expect(await sources.parcels.fetchEditionDate(buildParcel())).toBe('2026-06-01');
});
