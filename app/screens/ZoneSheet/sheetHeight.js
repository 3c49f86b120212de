// Enough for the header, the vehicle, the day and the verdict's headline, while a strip of map stays visible.
const PREFERRED_HEIGHT = 520;
const MIN_MAP_HEIGHT = 140;

/** Returns the height at which the zone sheet opens. */
export const getZoneSheetHeight = (windowHeight) => Math.min(PREFERRED_HEIGHT, windowHeight - MIN_MAP_HEIGHT);
