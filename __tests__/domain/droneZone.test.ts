import { mergeDroneZones, type DroneLimit } from '../../src/domain/droneZone';

const PROHIBITED: DroneLimit = { kind: 'prohibited' };
const CEILING_30: DroneLimit = { kind: 'ceiling', heightM: 30 };
const CEILING_100: DroneLimit = { kind: 'ceiling', heightM: 100 };
const UNRECOGNIZED: DroneLimit = { kind: 'unrecognized', text: 'Sur autorisation' };
const UNSTATED: DroneLimit = { kind: 'unrecognized', text: null };

describe('mergeDroneZones', () => {
  it.each([
    ['a prohibition over a ceiling', CEILING_30, PROHIBITED],
    ['the lowest ceiling', CEILING_100, CEILING_30],
    ['an unrecognized text over a ceiling', CEILING_30, UNRECOGNIZED],
    ['a ceiling over a zone without a limit', UNSTATED, CEILING_100],
  ])('selects %s', (_name, otherLimit, expectedLimit) => {
    const zones = [otherLimit, expectedLimit].map((limit) => ({ limit, description: null }));

    expect(mergeDroneZones(zones).limit).toEqual(expectedLimit);
  });

  it('lists each description once, that of the strictest zone first', () => {
    const { descriptions } = mergeDroneZones([
      { limit: CEILING_100, description: 'Aérodrome' },
      { limit: CEILING_30, description: 'Aérodrome' },
      { limit: PROHIBITED, description: 'Agglomération' },
    ]);

    expect(descriptions).toEqual(['Agglomération', 'Aérodrome']);
  });
});
