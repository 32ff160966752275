import { z } from 'zod';
import { deduplicateByKey, type RecordList } from '../domain/collections';
import type { Bounds } from '../domain/geo';
import { formatSectionId, type CadastralSection, type TransactionRow } from '../domain/transaction';
import type { ApiClients } from './apiClients';
import { CADASTRE_NAMESPACE } from './cadastreLayers';
import { matchBounds } from './cql';
import { parseRecords } from './parseReply';
import { parseTransactionRow } from './transactionRow';
import type { WfsLayer } from './wfsClient';

export type TransactionSource = {
  /** Returns the sections that overlap `bounds`, across municipal borders. */
  listSections(bounds: Bounds): Promise<CadastralSection[]>;
  /** Returns every published row of `section`: the service has no date or parcel filter. */
  listSectionRows(section: CadastralSection): Promise<RecordList<TransactionRow>>;
};

const NO_ARRONDISSEMENT_CODE = '000';

const sheetSchema = z.object({
  code_insee: z.string(),
  code_arr: z.string(),
  com_abs: z.string(),
  section: z.string(),
});

/** The cadastre has no layer of sections; each sheet names its own. */
const SHEET_SECTION_LAYER: WfsLayer<CadastralSection> = {
  source: 'cadastre',
  typeName: `${CADASTRE_NAMESPACE}:feuille`,
  propertyNames: Object.keys(sheetSchema.shape),
  parseFeature(feature) {
    const sheet = sheetSchema.safeParse(feature.properties).data;
    if (!sheet) return null;
    // DVF knows Paris, Lyon and Marseille by their arrondissement codes only.
    const inseeCode =
      sheet.code_arr === NO_ARRONDISSEMENT_CODE
        ? sheet.code_insee
        : `${sheet.code_insee.slice(0, 2)}${sheet.code_arr}`;
    return { inseeCode, prefix: sheet.com_abs, section: sheet.section };
  },
};

/** `data` can be an error object under status 200. */
const replySchema = z.object({ data: z.custom<unknown[]>(Array.isArray) });

export function createTransactionSource({ http, wfs }: ApiClients): TransactionSource {
  return {
    async listSections(bounds) {
      const { records } = await wfs.listFeatures(SHEET_SECTION_LAYER, matchBounds('geom', bounds));
      return deduplicateByKey(records, formatSectionId);
    },

    async listSectionRows({ inseeCode, prefix, section }) {
      const segments = [inseeCode, `${prefix}${section}`].map(encodeURIComponent);
      const path = `/mutations/${segments.join('/')}`;
      const { data } = await http.fetchJson(
        { source: 'transactions', endpoint: 'transactions', path },
        replySchema,
      );
      return parseRecords('transactions', data, parseTransactionRow);
    },
  };
}
