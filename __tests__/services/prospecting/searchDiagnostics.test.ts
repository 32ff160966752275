import { getRowCountQuery } from '../../../src/services/prospecting/countQueries';
import { offsetPoint } from '../../support/builders';
import {
  buildDiagnosticLine,
  buildGeocoderMatch,
  buildMunicipalityExtent,
  buildViewExtent,
  startProspectingServer,
} from '../../support/prospectingReplies';

it('refuses more than 5,000 diagnostics of the selected classes after one request', async () => {
  const aggs = [
    { value: 'C', total: 9000 },
    { value: 'F', total: 3000 },
    { value: 'G', total: 2001 },
  ];
  const { runQuery, requests } = await startProspectingServer({
    diagnostics: () => ({ body: { aggs } }),
  });

  expect(await runQuery('diagnostics', { energyClasses: ['F', 'G'] })).toEqual({
    status: 'overLimit',
    limit: 'rows',
    matchCount: 5001,
  });
  expect(requests).toHaveLength(1);
});

it('removes and counts a superseded diagnostic, and keeps others at its address', async () => {
  const diagnostics = [
    { numero_dpe: 'new', numero_dpe_remplace: 'old' },
    { numero_dpe: 'old' },
    { numero_dpe: 'other' },
  ].map(buildDiagnosticLine);
  const { runQuery } = await startProspectingServer({ diagnostics });

  expect(await runQuery('diagnostics')).toMatchObject({
    rows: [{ id: 'new' }, { id: 'other' }],
    omittedCounts: { superseded: 1 },
  });
});

it('marks a street-level position as approximate', async () => {
  const { runQuery } = await startProspectingServer({
    diagnostics: [buildDiagnosticLine({ adresse_ban: 'Rue Haute 10510 Valmery' })],
  });

  expect((await runQuery('diagnostics')).rows[0].position.isApproximate).toBe(true);
});

describe('a diagnostic without a municipality name', () => {
  const incompleteLine = buildDiagnosticLine({
    numero_dpe: 'incomplete',
    adresse_ban: null,
    adresse_brut: '3 rue Basse',
    code_postal_ban: null,
    nom_commune_ban: null,
  });

  it('takes the locality of the searched municipality', async () => {
    const { runQuery } = await startProspectingServer({ diagnostics: [incompleteLine] });

    const { rows } = await runQuery('diagnostics', {}, buildMunicipalityExtent());

    expect(rows[0].address).toMatchObject({
      street: 'rue Basse',
      postcode: '10510',
      municipality: 'Valmery',
    });
  });

  it('takes the locality of another diagnostic of its commune in a map view', async () => {
    const { runQuery } = await startProspectingServer({
      diagnostics: [incompleteLine, buildDiagnosticLine()],
    });

    const { rows } = await runQuery('diagnostics', {}, buildViewExtent(1000));

    expect(rows[0].address).toMatchObject({ postcode: '10510', municipality: 'Valmery' });
  });

  it('has no postcode when its commune has several', async () => {
    const otherLines = ['10510', '10511'].map((postcode) =>
      buildDiagnosticLine({ numero_dpe: postcode, code_postal_ban: postcode }),
    );
    const { runQuery } = await startProspectingServer({
      diagnostics: [incompleteLine, ...otherLines],
    });

    const { rows } = await runQuery('diagnostics', {}, buildViewExtent(1000));

    expect(rows[0].address).toMatchObject({ postcode: '', municipality: 'Valmery' });
  });

  it('shows its INSEE code when no record names its commune', async () => {
    const { runQuery } = await startProspectingServer({ diagnostics: [incompleteLine] });

    const { rows } = await runQuery('diagnostics', {}, buildViewExtent(1000));

    expect(rows[0].address).toMatchObject({ postcode: '', municipality: '10220' });
  });
});

it('selects the diagnostics of an overseas view by their geocoded address', async () => {
  const origin = { lat: -20.88, lon: 55.45 };
  const [insidePoint, outsidePoint] = [100, 5000].map((offsetM) =>
    offsetPoint(offsetM, offsetM, origin),
  );
  const { runQuery } = await startProspectingServer({
    feuille: [
      {
        properties: {
          code_insee: '97411',
          code_arr: '000',
          nom_com: 'Saint-Denis',
          com_abs: '000',
          section: 'AB',
        },
      },
    ],
    diagnostics: ['inside', 'outside', 'unknown'].map((id) =>
      buildDiagnosticLine({ numero_dpe: id, adresse_ban: `1 Rue ${id} 97400 Saint-Denis` }),
    ),
    geocoder: [insidePoint, outsidePoint].map((point) => buildGeocoderMatch({ point })),
  });

  expect(await runQuery('diagnostics', {}, buildViewExtent(1000, origin))).toMatchObject({
    rows: [{ id: 'inside', position: { point: insidePoint } }],
    omittedCounts: { unlocated: 1 },
  });
});

it('reuses the count request of the filter sheet', async () => {
  const { context, runQuery, requests } = await startProspectingServer({
    diagnostics: [buildDiagnosticLine()],
  });
  await context.queryClient.fetchQuery(
    getRowCountQuery(context, 'diagnostics', buildMunicipalityExtent(), {}),
  );

  await runQuery('diagnostics', { energyClasses: ['G'] });

  expect(requests.map(({ path }) => path.split('/').at(-1))).toEqual(['values_agg', 'lines']);
});
