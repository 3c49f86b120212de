/** Size in dp of the marker of a stop or a position. */
export const POINT_MARKER_SIZE = { width: 30, height: 30 };

/** Size in dp of the marker for `zoneCount` zones whose worst status is `status`. */
export const getZoneMarkerSize = (status, zoneCount) => {
  if (zoneCount === 1) {
    const diameter = { normal: 20, notice: 28, ban: 32 }[status];
    return { width: diameter, height: diameter };
  }
  const digitCount = String(zoneCount).length;
  return { width: (status === 'normal' ? 20 : 36) + 9 * digitCount, height: 29 };
};
