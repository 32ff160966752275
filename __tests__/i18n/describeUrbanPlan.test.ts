import type { UrbanRule } from '../../src/domain/urbanRule';
import {
  describeShare,
  describeUrbanPlan,
  describeUrbanRule,
  describeZone,
} from '../../src/i18n/describeUrbanPlan';
import { buildLocalization } from '../support/builders';
import { buildZone } from '../support/reportBuilders';

const localization = buildLocalization({ language: 'fr' });

it('never writes a share as 0 %', () => {
  expect(describeShare(0.003, localization)).toBe('<\u00a01\u00a0%');
});

it('replaces a zone label that only repeats the code with the zone type', () => {
  expect(describeZone(buildZone({ label: 'Zone UB' }), localization)).toEqual({
    title: 'Zone UB',
    detail: 'Zone urbaine',
  });
});

it('names a plan by its type and territory', () => {
  const plan = { id: 'abc', typeCode: 'PLUi', territory: 'CC du Val', approvalDate: null, url: '' };

  expect(describeUrbanPlan(plan, localization)).toBe(
    'Plan local d’urbanisme intercommunal (PLUi) · CC du Val',
  );
});

it.each<[UrbanRule, string, string]>([
  [
    { kind: 'prescription', typeCode: '39', label: 'Hauteur Max-22', detail: '22' },
    'Hauteur Max-22',
    '',
  ],
  [
    { kind: 'easement', typeCode: 'AC1', label: 'Église', detail: 'Abords' },
    'AC1 · Monuments historiques',
    'Église · Abords',
  ],
  [{ kind: 'easement', typeCode: 'ZZ9', label: null, detail: null }, 'ZZ9', ''],
  [
    { kind: 'preemption', typeCode: '04-00', label: 'DROIT DE PREEMPTION URBAIN', detail: null },
    'Droit de préemption urbain',
    '',
  ],
])('describes the rule %j without repeating a text', (rule, title, detail) => {
  expect(describeUrbanRule(rule, localization)).toEqual({ title, detail });
});
