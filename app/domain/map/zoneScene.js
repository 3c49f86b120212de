import { groupBy } from '../groupBy.js';
import { getActiveNotices, getZoneStatus, isZoneInForce } from '../zoneStatus.js';
import { getZoneShape } from './zoneShape.js';

/** Zone statuses in ascending order of severity. */
export const STATUS_ORDER = ['normal', 'notice', 'ban'];

/** Maps each zone id to its status on `date`. Zones without a notice on that date have no entry. */
export const getStatusesByZoneId = (notices, date) => {
  const noticesByZoneId = groupBy(getActiveNotices(notices, date), (notice) => notice.zone_id);
  return new Map(
    [...noticesByZoneId].map(([zoneId, zoneNotices]) => [zoneId, getZoneStatus(zoneNotices, date)]),
  );
};

/**
 * The zones that a map shows on `date`, independent of the camera. `entries` is sorted largest first,
 * which is the drawing order that keeps nested zones visible.
 */
export const createZoneScene = ({ zones, notices, date }) => {
  const statusesByZoneId = getStatusesByZoneId(notices, date);
  const entries = zones
    .filter((zone) => isZoneInForce(zone, date))
    .map((zone) => ({ zone, status: statusesByZoneId.get(zone.id) ?? 'normal', shape: getZoneShape(zone) }))
    .sort((first, second) => second.shape.baseSize - first.shape.baseSize);
  return { entries, zoneIds: new Set(entries.map((entry) => entry.zone.id)), clustersByLevel: [] };
};
