/** Size in dp of the marker of a stop or a position. */
export const POINT_MARKER_SIZE = { width: 30, height: 30 };

/** Size in dp of the marker for `zoneCount` zones that have `status`. */
export const getZoneMarkerSize = (status, zoneCount) => {
  if (zoneCount === 1) {
    const diameter = { normal: 20, notice: 26, ban: 30 }[status];
    return { width: diameter, height: diameter };
  }
  const digitCount = String(zoneCount).length;
  return { width: (status === 'normal' ? 18 : 34) + 8 * digitCount, height: 26 };
};
