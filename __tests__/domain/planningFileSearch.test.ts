import type { PlanningFile } from '../../src/domain/planningDocument';
import { createPlanningFileSearch } from '../../src/domain/planningFileSearch';

function buildFile(title: string, category: PlanningFile['category']): PlanningFile {
  return { title, category, date: null, link: { kind: 'pdf', url: 'https://plans.test/a.pdf' } };
}

const ANNEX = buildFile('Site archéologique (SECT02)', 'annex');
const ZONING_PLAN = buildFile('Règlement graphique', 'zoningPlan');
const REGULATION = buildFile('Règlement écrit', 'regulation');

const searchFiles = createPlanningFileSearch([ANNEX, ZONING_PLAN, REGULATION], (category) =>
  category === 'zoningPlan' ? 'Plan de zonage' : category,
);

describe('createPlanningFileSearch', () => {
  it('groups every file in display order when the text is empty', () => {
    expect(searchFiles('')).toEqual([
      { category: 'regulation', files: [REGULATION] },
      { category: 'zoningPlan', files: [ZONING_PLAN] },
      { category: 'annex', files: [ANNEX] },
    ]);
  });

  it('ignores case, accents and word order', () => {
    expect(searchFiles(' sect02  ARCHEO')).toEqual([{ category: 'annex', files: [ANNEX] }]);
  });

  it('matches the name of the category', () => {
    expect(searchFiles('zonage')).toEqual([{ category: 'zoningPlan', files: [ZONING_PLAN] }]);
  });
});
