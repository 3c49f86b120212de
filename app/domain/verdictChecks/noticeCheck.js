import { compileNoticeFilters } from '../vehicleFilters.js';

/**
 * Returns a function that appends the findings of a day's bans and restrictions to a verdict.
 * @param {object[]} restrictiveNotices The active notices with severity `ban` or `restriction`.
 */
export const createNoticeCheck = (restrictiveNotices) => {
  const entries = restrictiveNotices.map((notice) => ({
    notice,
    matchVehicle: compileNoticeFilters(notice),
  }));

  return (vehicle, { reasons, warnings }) => {
    for (let index = 0; index < entries.length; index++) {
      const { notice, matchVehicle } = entries[index];
      const match = matchVehicle(vehicle);
      if (match === false) continue;
      if (notice.severity === 'restriction') warnings.push({ code: 'restriction_notice', notice });
      else if (match === true) reasons.push({ code: 'ban_notice', notice });
      else reasons.push({ code: 'vehicle_field_missing', field: match, notice });
    }
  };
};
