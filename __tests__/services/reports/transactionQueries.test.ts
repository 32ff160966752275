import { SourceError } from '../../../src/domain/errors';
import {
  getParcelTransactionsQuery,
  loadLandValueReport,
} from '../../../src/services/reports/transactionQueries';
import { buildParcel } from '../../support/builders';
import { buildTransactionRow } from '../../support/reportBuilders';
import { samplePlot, startTestServices } from '../../support/testEnvironment';

const { parcel } = samplePlot;
const TODAY = new Date(2027, 0, 8);

describe('land value', () => {
  /** Each section returns one sale at the position of the sample parcel. */
  async function startWithNeighborSection(inseeCode: string) {
    const { services, sources } = await startTestServices();
    const listSectionRows = jest.fn(async (section: { inseeCode: string }) => ({
      records: [
        buildTransactionRow({ transactionId: section.inseeCode, point: samplePlot.center }),
      ],
      skippedCount: 0,
    }));
    const sections = [parcel, { inseeCode, prefix: '000', section: 'ZA' }];
    sources.parcels.listSections = async () => ({ records: sections, skippedCount: 0 });
    sources.transactions = { listSectionRows };
    return { services, listSectionRows };
  }

  it('includes five years of sales across a municipal border', async () => {
    const { services } = await startWithNeighborSection('10997');

    expect(await loadLandValueReport(services, parcel, TODAY)).toMatchObject({
      startDate: '2022-01-08',
      medians: { house: { sampleSize: 2 } },
      isPartlyCovered: false,
    });
  });

  it('reuses the section that the sheet has loaded', async () => {
    const { services, listSectionRows } = await startWithNeighborSection('10997');
    await services.queryClient.fetchQuery(getParcelTransactionsQuery(services, parcel));

    await loadLandValueReport(services, parcel, TODAY);

    expect(listSectionRows).toHaveBeenCalledTimes(2);
  });

  it('fails when one section is refused, rather than compute a partial median', async () => {
    const { services, listSectionRows } = await startWithNeighborSection('10997');
    listSectionRows.mockRejectedValueOnce(new SourceError('httpError', 'transactions'));

    await expect(loadLandValueReport(services, parcel, TODAY)).rejects.toMatchObject({
      kind: 'httpError',
    });
  });

  it('says when the radius reaches a department that DVF does not cover', async () => {
    const { services } = await startWithNeighborSection('57463');

    expect(await loadLandValueReport(services, parcel, TODAY)).toMatchObject({
      isPartlyCovered: true,
    });
  });

  it.each(['57463', '67482', '68224', '97611'])(
    'is not covered in %s, without a request',
    async (inseeCode) => {
      const { services, fakes } = await startTestServices();

      const report = await loadLandValueReport(
        services,
        buildParcel({ id: `${inseeCode}000AB0001` }),
        TODAY,
      );

      expect(report).toEqual({ status: 'notCovered' });
      expect(fakes.requestLog).toEqual([]);
    },
  );
});
