import { isDeepStrictEqual } from 'node:util';
import { throwIfProblems } from '../content/ContentError.js';
import { getUtcDate } from '../contracts/access.js';
import { withSyncTransaction } from '../database/transactions.js';
import { findStoredNotices, readNoticeReferences, upsertNotices } from './noticeQueries.js';
import { getNoticeKey, resolveNotices } from './resolveNotices.js';

/** A date further ahead is taken for a mistyped year. */
const MAX_DAYS_AHEAD = 300;
const WRITTEN_OUTCOMES = ['new', 'corrected', 'reinstated'];

const indexByKey = (notices) => new Map(notices.map((notice) => [getNoticeKey(notice), notice]));

/** A notice that began in the past may be corrected while it lasts, but not newly published. */
function checkDates({ file, record, notice, stored }, today) {
  const lastDate = notice.effective_until ?? notice.effective_date;
  const createProblem = (field, message) => [{ file, record, field, message: `${notice[field]} ${message}` }];
  if (notice.effective_date < today && !(stored && lastDate >= today)) {
    return createProblem('effective_date', `is in the past (today is ${today})`);
  }
  if (notice.effective_date > getUtcDate(Date.parse(today), MAX_DAYS_AHEAD)) {
    return createProblem('effective_date', `is more than ${MAX_DAYS_AHEAD} days ahead`);
  }
  return [];
}

function getOutcome(notice, stored, shouldReinstate) {
  if (!stored) return 'new';
  const isChanged = Object.keys(notice).some((field) => !isDeepStrictEqual(notice[field], stored[field]));
  if (!stored.lifted_at) return isChanged ? 'corrected' : 'unchanged';
  // Running the day's file again must not bring back a ban that was lifted in between.
  return isChanged || shouldReinstate ? 'reinstated' : 'still_lifted';
}

/**
 * Publishes all of `entries` or, if one is invalid, none.
 * @param {object} options
 * @param {{ file?: string, record?: string, fields: object }[]} options.entries `fields` is one row.
 * @param {boolean} [options.isDryRun] Returns the outcomes without writing.
 * @param {boolean} [options.shouldReinstate] Puts a lifted notice back in force even if its row is unchanged.
 * @param {'dmy' | 'mdy'} [options.dateOrder]
 * @returns {Promise<{ outcome: string, notice: object }[]>} `outcome` is new, corrected, reinstated,
 *   unchanged or still_lifted. `notice` includes `zone_slug`.
 * @throws {import('../content/ContentError.js').ContentError}
 */
export async function publishNotices({
  pool,
  entries,
  isDryRun = false,
  shouldReinstate = false,
  dateOrder,
  today = getUtcDate(),
}) {
  const resolved = resolveNotices(entries, { ...(await readNoticeReferences(pool)), dateOrder });
  return withSyncTransaction(pool, async (client) => {
    const storedByKey = indexByKey(
      await findStoredNotices(
        client,
        resolved.map(({ notice }) => notice),
      ),
    );
    const changes = resolved.map((entry) => {
      const stored = storedByKey.get(getNoticeKey(entry.notice));
      return { ...entry, stored, outcome: getOutcome(entry.notice, stored, shouldReinstate) };
    });
    throwIfProblems(changes.flatMap((change) => checkDates(change, today)));

    const writes = isDryRun ? [] : changes.filter(({ outcome }) => WRITTEN_OUTCOMES.includes(outcome));
    const writtenByKey = indexByKey(
      await upsertNotices(
        client,
        writes.map(({ notice }) => notice),
      ),
    );
    return changes.map(({ outcome, notice, stored, zoneSlug }) => ({
      outcome,
      notice: { ...stored, ...notice, ...writtenByKey.get(getNoticeKey(notice)), zone_slug: zoneSlug },
    }));
  });
}
