import { COLLECTIONS } from '../sync/collections.js';
import { createRecordRouter } from '../sync/createRecordRouter.js';
import { upsertRow } from '../sync/edits.js';

// Two devices can name the same zone or notice without ever having synced it, so a DELETE leaves a
// tombstone even where there was no row.

/** `PUT` and `DELETE /watched-zones/:id`. */
export function createWatchedZoneRouter(context) {
  return createRecordRouter(context, {
    path: '/watched-zones',
    collection: COLLECTIONS.watched_zones,
    permission: 'editWatchlist',
    save: (edit) => upsertRow(edit, { deleted_at: null }),
    remove: (edit) => upsertRow(edit, { deleted_at: new Date() }),
  });
}

/** `PUT` and `DELETE /alert-reads/:id`. */
export function createAlertReadRouter(context) {
  return createRecordRouter(context, {
    path: '/alert-reads',
    collection: COLLECTIONS.alert_reads,
    permission: 'markAlertsRead',
    save: (edit) => upsertRow(edit, { read_at: edit.body.read_at, deleted_at: null }),
    remove: (edit) => upsertRow(edit, { read_at: edit.updatedAt, deleted_at: new Date() }),
  });
}
