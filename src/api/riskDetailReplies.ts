import { z } from 'zod';
import {
  RADON_CATEGORIES,
  SEISMIC_ZONES,
  type DisasterOrder,
  type PreventionPlan,
  type PreventionPlanList,
  type RiskLevel,
} from '../domain/risk';
import { compareText } from '../domain/text';
import { optionalTextSchema } from './parseReply';

const planZoneSchema = z
  .object({ codeZone: optionalTextSchema, nom: optionalTextSchema, libelle: optionalTextSchema })
  .transform((zone) => ({ code: zone.codeZone, name: zone.nom, regime: zone.libelle }));

const planSchema = z
  .object({
    idGaspar: z.string(),
    libPpr: optionalTextSchema,
    modeleProcedure: optionalTextSchema,
    zonageReglementaire: z.object({ listTypeReg: z.array(planZoneSchema).nullish() }).nullish(),
  })
  .transform((plan): PreventionPlan => ({
    id: plan.idGaspar,
    name: plan.libPpr ?? plan.idGaspar,
    procedureCode: plan.modeleProcedure,
    zones: plan.zonageReglementaire?.listTypeReg ?? [],
  }));

export const preventionPlansSchema = z
  .object({ totalElements: z.number(), content: z.array(planSchema) })
  .transform((page): PreventionPlanList => ({
    plans: page.content,
    totalCount: page.totalElements,
  }));

const seismicRowSchema = z.object({ code_zone: z.coerce.number().pipe(z.literal(SEISMIC_ZONES)) });

export const seismicZoneSchema = z
  .object({ data: z.array(seismicRowSchema) })
  .transform(({ data }) => data[0]?.code_zone ?? null);

const radonRowSchema = z.object({
  classe_potentiel: z.coerce.number().pipe(z.literal(RADON_CATEGORIES)),
});

export const radonCategorySchema = z
  .object({ data: z.array(radonRowSchema) })
  .transform(({ data }) => data[0]?.classe_potentiel ?? null);

const CLAY_LEVELS_BY_CODE = { 1: 'low', 2: 'moderate', 3: 'high' } as const;

export const clayLevelSchema = z
  .object({ codeExposition: z.enum(['1', '2', '3']) })
  .transform(({ codeExposition }): RiskLevel => CLAY_LEVELS_BY_CODE[codeExposition]);

/** Converts `dd/MM/yyyy` to an ISO date, and any other text to null. */
const dateSchema = optionalTextSchema.transform(
  (text) => z.iso.date().safeParse(text?.split('/').reverse().join('-')).data ?? null,
);

const disasterRowSchema = z.object({
  code_national_catnat: z.string(),
  libelle_risque_jo: z.string(),
  date_debut_evt: dateSchema,
  date_fin_evt: dateSchema,
  date_publication_arrete: dateSchema,
  date_publication_jo: dateSchema,
});

/** The service returns one row per event, and one order can recognise several. */
function groupDisasterOrders(rows: z.infer<typeof disasterRowSchema>[]): DisasterOrder[] {
  const ordersById = new Map<string, DisasterOrder>();
  for (const row of rows) {
    const order = ordersById.get(row.code_national_catnat) ?? {
      id: row.code_national_catnat,
      orderDate: row.date_publication_arrete,
      publicationDate: row.date_publication_jo,
      events: [],
    };
    order.events.push({
      hazard: row.libelle_risque_jo,
      startDate: row.date_debut_evt,
      endDate: row.date_fin_evt,
    });
    ordersById.set(order.id, order);
  }
  return [...ordersById.values()].sort((first, second) =>
    compareText(second.orderDate ?? '', first.orderDate ?? ''),
  );
}

export const disasterOrdersSchema = z
  .object({ data: z.array(disasterRowSchema) })
  .transform(({ data }) => groupDisasterOrders(data));
