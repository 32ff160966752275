import { z } from 'zod';
import { deduplicateByKey, type RecordList } from '../domain/collections';
import type { Bounds } from '../domain/geo';
import { formatSectionId, type CadastralSection, type TransactionRow } from '../domain/transaction';
import type { ApiClients } from './apiClients';
import { SECTION_LAYER } from './cadastreLayers';
import { matchBounds } from './cql';
import { parseRecords } from './parseReply';
import { parseTransactionRow } from './transactionRow';

export type TransactionSource = {
  /** Returns the sections that overlap `bounds`, across municipal borders. */
  listSections(bounds: Bounds): Promise<CadastralSection[]>;
  /** Returns every published row of `section`: the service has no date or parcel filter. */
  listSectionRows(section: CadastralSection): Promise<RecordList<TransactionRow>>;
};

/** `data` can be an error object under status 200. */
const replySchema = z.object({ data: z.custom<unknown[]>(Array.isArray) });

export function createTransactionSource({ http, wfs }: ApiClients): TransactionSource {
  return {
    async listSections(bounds) {
      const { records } = await wfs.listFeatures(SECTION_LAYER, matchBounds('geom', bounds));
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
