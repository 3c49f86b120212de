/** ISO codes of the countries in the gazetteer. */
export const COVERED_COUNTRIES = new Set(
  `AD AL AT AX BA BE BG BY CH CY CZ DE DK EE ES FI FO FR GB GG GI GR HR HU IE IM IS IT JE LI LT LU LV MC MD ME MK MT
   NL NO PL PT RO RS SE SI SK SM TR UA VA XK`.split(/\s+/),
);

/** Whether a point lies in the bounding box of the covered countries, Atlantic islands included. */
export const isInCoverageBounds = ({ lat, lng }) => lat >= 27 && lat <= 72 && lng >= -32 && lng <= 45;

/** Whether a `{ country, lat, lng }` record belongs in the gazetteer. */
export const isInCoverage = (record) => COVERED_COUNTRIES.has(record.country) && isInCoverageBounds(record);
