import type { PermitSource } from '../../src/api/permitSource';
import type { Permit } from '../../src/domain/permit';
import { createPermits } from '../fixtures/permits';
import { simulateListRequest, simulateRequest, type FakeContext } from './fakeContext';

/** Applies no filter but the commune, which `PermitSource` allows. */
export function createFakePermitSource(context: FakeContext): PermitSource {
  let permits: Permit[] | undefined;

  function findPermits(communeCodes: string[]): Permit[] {
    permits ??= createPermits(context.fixture);
    return permits.filter(({ inseeCode }) => communeCodes.includes(inseeCode));
  }

  return {
    countPermitRecords: (communeCodes, _filters, signal) =>
      simulateRequest(
        context,
        'permits',
        { getRecords: () => findPermits(communeCodes).length, empty: 0 },
        signal,
      ),

    listPermitRecords: (communeCodes, _filters, signal) =>
      simulateListRequest(context, 'permits', () => findPermits(communeCodes), { signal }),
  };
}
