import { z } from 'zod';
import { CommandError } from '../admin/CommandError.js';
import { withSyncTransaction } from '../database/transactions.js';
import { markNoticeLifted } from './noticeQueries.js';

/** Lifts a notice and returns it. Devices keep it and show it as lifted. */
export async function liftNotice({ pool, noticeId }) {
  const notice =
    z.guid().safeParse(noticeId).success &&
    (await withSyncTransaction(pool, (client) => markNoticeLifted(client, noticeId)));
  if (!notice) throw new CommandError(`No notice has the id "${noticeId}". list-notices prints the ids.`);
  return notice;
}
