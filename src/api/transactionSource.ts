import { z } from 'zod';
import type { RecordList } from '../domain/collections';
import type { CadastralSection, TransactionRow } from '../domain/transaction';
import type { ApiClients } from './apiClients';
import { parseRecords } from './parseReply';
import { parseTransactionRow } from './transactionRow';

export type TransactionSource = {
  /** Returns every published row of `section`: the service has no date or parcel filter. */
  listSectionRows(section: CadastralSection): Promise<RecordList<TransactionRow>>;
};

/** `data` can be an error object under status 200. */
const replySchema = z.object({ data: z.custom<unknown[]>(Array.isArray) });

export function createTransactionSource({ http }: ApiClients): TransactionSource {
  return {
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
