import { SOURCE_IDS, type SourceId } from '../../src/domain/errors';
import type { FakeBehavior, FakeContext } from '../fakes/fakeContext';

/** The values of the `scenario` query parameter. */
export const SCENARIOS = [
  'default',
  'offline',
  'timeout',
  'http-error',
  'empty',
  'location-denied',
  'tile-failure',
  'no-map-key',
  'live',
] as const;
export type Scenario = (typeof SCENARIOS)[number];

/** The scenarios in which the data sources return no record. */
export const FAULT_SCENARIOS: Scenario[] = ['empty', 'timeout', 'http-error'];

const SCENARIO_BEHAVIORS: Partial<Record<Scenario, FakeBehavior>> = {
  timeout: 'timeout',
  'http-error': 'refusal',
  empty: 'empty',
};

/** These keep returning records, so that a parcel or a municipality can still be selected. */
const UNAFFECTED_SOURCES: SourceId[] = ['tiles', 'geocoder', 'municipalities', 'cadastre'];

export function parseScenario(text: string | null): Scenario {
  return SCENARIOS.find((scenario) => scenario === text) ?? 'default';
}

export function getScenarioBehaviors(scenario: Scenario): FakeContext['behaviors'] {
  const sources = SOURCE_IDS.filter((source) => !UNAFFECTED_SOURCES.includes(source));
  return Object.fromEntries(sources.map((source) => [source, SCENARIO_BEHAVIORS[scenario]]));
}
