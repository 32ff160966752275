import { buildGeometry } from '../support/builders';
import { buildFeatureCollection, startProviderServer } from '../support/providerServer';

const geometry = buildGeometry({ width: 30, height: 20 });

function serveLayers(propertiesByLayer: Record<string, object[]>) {
  return startProviderServer(({ params }) =>
    buildFeatureCollection(
      (propertiesByLayer[params.TYPENAMES] ?? []).map((properties) => ({
        geometry: null,
        properties,
      })),
    ),
  );
}

describe('urbanRuleSource', () => {
  it.each([true, false])('reads is_rnu %s for an INSEE code', async (expected) => {
    const { sources, requests } = await serveLayers({
      'wfs_du:municipality': [{ is_rnu: expected }],
    });

    expect(await sources.urbanRules.isUnderNationalRules('09001')).toBe(expected);
    expect(requests[0].params.CQL_FILTER).toBe("insee='09001'");
  });

  it('reads the approval date from the name of an intercommunal plan', async () => {
    const plan = {
      gpu_doc_id: 'abc',
      name: '200046977_PLUi_20260326_A',
      du_type: 'PLUi',
      grid_title: 'CC DU VAL',
    };
    const { sources } = await serveLayers({ 'wfs_du:document': [plan] });

    expect(await sources.urbanRules.listPlans(geometry)).toMatchObject([
      { id: 'abc', typeCode: 'PLUi', territory: 'CC du Val', approvalDate: '2026-03-26' },
    ]);
  });

  it('lists surface, line and point prescriptions', async () => {
    const { sources } = await serveLayers({
      'wfs_du:prescription_surf': [{ libelle: 'Espace boisé' }],
      'wfs_du:prescription_lin': [{ libelle: 'Haie' }],
      'wfs_du:prescription_pct': [{ libelle: 'Arbre' }],
    });

    const features = await sources.urbanRules.listPrescriptions(geometry);

    expect(features.map(({ rule }) => rule.label)).toEqual(['Espace boisé', 'Haie', 'Arbre']);
  });

  it('rejects a list of rules from which one is unreadable', async () => {
    const { sources } = await serveLayers({
      'wfs_du:prescription_lin': [{ libelle: 'Haie' }, { libelle: 7 }],
    });

    await expect(sources.urbanRules.listPrescriptions(geometry)).rejects.toMatchObject({
      kind: 'invalidResponse',
    });
  });

  it('reads an easement and the link to its act', async () => {
    const easement = {
      suptype: 'ac1',
      nomsuplitt: 'HÃ´tel',
      typeass: 'Abords',
      fichier: 'act.pdf',
      gpu_doc_id: 'abc',
    };
    const { sources, baseUrls } = await serveLayers({ 'wfs_sup:assiette_sup_s': [easement] });

    expect(await sources.urbanRules.listEasements(geometry)).toMatchObject([
      {
        rule: { typeCode: 'AC1', label: 'Hôtel', detail: 'Abords' },
        link: { url: `${baseUrls.urbanPlan}/api/document/abc/files/act.pdf` },
      },
    ]);
  });

  it('requests the three easement layers without their geometry', async () => {
    const { sources, requests } = await serveLayers({});

    await sources.urbanRules.listEasements(geometry);

    expect(requests.map(({ params }) => params.PROPERTYNAME.includes('the_geom'))).toEqual([
      false,
      false,
      false,
    ]);
  });

  it('requests only the perimeters that grant a right of pre-emption', async () => {
    const { sources, requests } = await serveLayers({
      'wfs_du:info_surf': [{ typeinf: '04', stypeinf: '01' }],
    });

    expect(await sources.urbanRules.listPreemptionAreas(geometry)).toMatchObject([
      { rule: { typeCode: '04-01' } },
    ]);
    expect(requests[0].params.CQL_FILTER).toContain("AND typeinf IN ('03','04','05','33')");
  });
});
