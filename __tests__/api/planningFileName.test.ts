import { describeFileEntry } from '../../src/api/planningFileName';

function describeFile(name: string, title: string | null = null, path: string | null = null) {
  return describeFileEntry({ name, title, path });
}

describe('describeFileEntry', () => {
  it.each([
    ['01004_reglement_20260107.pdf', 'regulation'],
    ['2A247_REGLEMENT_2_20240101.PDF', 'regulation'],
    ['200046977_reglement_graphique_20260326.pdf', 'zoningPlan'],
    ['55364_plan_graphique_20191107.pdf', 'zoningPlan'],
    ['55364_sectorisation_graphique_20191107.pdf', 'zoningPlan'],
    ['200046977_RLP_reglement_20_00_20260326.pdf', 'annex'],
    ['55364_plan_sup_20191107.pdf', 'annex'],
    ['notice.pdf', 'annex'],
    ['01004_padd_20260107.pdf', 'other'],
    ['01004_orientations_amenagement_20260107.pdf', 'other'],
    ['200046977_prescription_surf_05_00_01_20260326.pdf', 'other'],
  ])('classifies %s as %s', (name, expectedCategory) => {
    expect(describeFile(name).category).toBe(expectedCategory);
  });

  it.each([
    ['84050_reglement_20220404.pdf', '2022-04-04'],
    ['75056_reglement_20131218_A.pdf', '2013-12-18'],
    ['01004_reglement_20261345.pdf', null],
    ['reglement.pdf', null],
  ])('reads the date of %s as %p', (name, expectedDate) => {
    expect(describeFile(name).date).toBe(expectedDate);
  });

  it('keeps a title that the authority wrote', () => {
    expect(describeFile('01004_rapport_20260107.pdf', 'Rapport de présentation').title).toBe(
      'Rapport de présentation',
    );
  });

  it('expands an abbreviated title', () => {
    expect(describeFile('55364_liste_sup_20191107.pdf', 'Liste sup').title).toBe(
      'Liste des servitudes d’utilité publique',
    );
  });

  it('names the document that a numbered part belongs to', () => {
    const file = describeFile(
      '01004_rapport_2_20260107.pdf',
      'Partie 2',
      'Rapport de présentation',
    );

    expect(file.title).toBe('Rapport de présentation, partie 2');
  });

  it('derives the title when it repeats the file name', () => {
    const name = '01004_reglement_graphique_2_20260107.pdf';

    expect(describeFile(name, name).title).toBe('Règlement graphique 2');
  });
});
