import { isPresetActive, togglePreset } from '../../../src/domain/prospecting/presets';

const THIS_QUARTER = { kind: 'relative', period: 'thisQuarter' } as const;

it('replaces one preset by another and keeps the date range', () => {
  const filters = togglePreset(togglePreset({ dateRange: THIS_QUARTER }, 'housesFG'), 'classesFG');

  expect(filters).toEqual({ energyClasses: ['F', 'G'], dateRange: THIS_QUARTER });
});

it('combines the date preset with the other filters', () => {
  expect(togglePreset({ energyClasses: ['G'] }, 'last30Days')).toEqual({
    energyClasses: ['G'],
    dateRange: { kind: 'relative', period: 'last30Days' },
  });
});

it('clears the filters of an active preset', () => {
  expect(togglePreset({ maxBuiltRatio: 0.15, minAreaM2: 800 }, 'barelyBuilt')).toEqual({});
});

it('recognises a preset whose values were chosen in another order', () => {
  expect(isPresetActive({ energyClasses: ['G', 'F'] }, 'classesFG')).toBe(true);
});
