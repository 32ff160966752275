import { findInteriorPoint } from '../../domain/geometry';
import type { Parcel } from '../../domain/parcel';
import type {
  PreventionPlanFamily,
  PreventionPlanList,
  RiskReport,
  RiskSummary,
} from '../../domain/risk';
import type { Verifiable } from '../../domain/verifiable';
import { fetchSupplementary, settleSupplementary } from '../fetchSupplementary';
import { QUERY_LIFETIME_MS, type Query } from '../query';
import type { ServiceContext } from '../serviceContext';

type RiskSummaryQuery = Query<Verifiable<RiskSummary>> & {
  staleTime: (query: { state: { data?: Verifiable<RiskSummary> } }) => number;
};

/** A reply without a report is `notVerified`, and is requested again at the next use. */
export function getRiskSummaryQuery({ sources }: ServiceContext, parcel: Parcel): RiskSummaryQuery {
  return {
    queryKey: ['riskSummary', parcel.id],
    async queryFn() {
      const summary = await sources.risks.fetchSummary(findInteriorPoint(parcel.geometry));
      return summary ? { status: 'verified', value: summary } : { status: 'notVerified' };
    },
    staleTime: ({ state }) => (state.data?.status === 'verified' ? QUERY_LIFETIME_MS : 0),
  };
}

async function loadPreventionPlans(
  context: ServiceContext,
  parcel: Parcel,
): Promise<RiskReport['preventionPlans']> {
  const point = findInteriorPoint(parcel.geometry);
  const fetchPlans = (family: PreventionPlanFamily): Promise<Verifiable<PreventionPlanList>> =>
    fetchSupplementary(context, {
      queryKey: ['preventionPlans', parcel.id, family],
      queryFn: () => context.sources.risks.listPreventionPlans(point, family),
    });
  const [natural, technological, mining] = await Promise.all([
    fetchPlans('natural'),
    fetchPlans('technological'),
    fetchPlans('mining'),
  ]);
  return { natural, technological, mining };
}

/** Loads the data of the risk extract. A refused part is not verified, unless no part answers. */
export async function loadRiskReport(context: ServiceContext, parcel: Parcel): Promise<RiskReport> {
  const { risks } = context.sources;
  const { inseeCode } = parcel;
  const summaryRequest = context.queryClient.fetchQuery(getRiskSummaryQuery(context, parcel));
  const [settledSummary, preventionPlans, seismicZone, radonCategory, clayLevel, disasterOrders] =
    await Promise.all([
      settleSupplementary(summaryRequest),
      loadPreventionPlans(context, parcel),
      fetchSupplementary(context, {
        queryKey: ['seismicZone', inseeCode],
        queryFn: () => risks.fetchSeismicZone(inseeCode),
      }),
      fetchSupplementary(context, {
        queryKey: ['radonCategory', inseeCode],
        queryFn: () => risks.fetchRadonCategory(inseeCode),
      }),
      fetchSupplementary(context, {
        queryKey: ['clayLevel', parcel.id],
        queryFn: () => risks.fetchClayLevel(findInteriorPoint(parcel.geometry)),
      }),
      fetchSupplementary(context, {
        queryKey: ['disasterOrders', inseeCode],
        queryFn: () => risks.listDisasterOrders(inseeCode),
      }),
    ]);
  const details = [seismicZone, radonCategory, clayLevel, disasterOrders];
  const isPrintableWithoutSummary = details.some(({ status }) => status === 'verified');
  // With nothing to print, awaiting a refused `summaryRequest` again rethrows its error.
  const summary =
    settledSummary.status === 'notVerified' && isPrintableWithoutSummary
      ? settledSummary
      : await summaryRequest;
  return { summary, preventionPlans, seismicZone, radonCategory, clayLevel, disasterOrders };
}
