const EUROPE = { west: -32, south: 27, east: 45, north: 72 };

const DECIMAL = String.raw`\d{1,3}(?:[.,]\d+)?`;
/** Degrees with optional minutes and seconds: `48.137`, `48° 08.2'` or `48°08'13.7"`. */
const ANGLE = String.raw`([+-]?${DECIMAL})\s*(?:°\s*(?:(${DECIMAL})\s*(?:'\s*(?:(${DECIMAL})\s*"?)?)?)?)?`;
const SEPARATOR = String.raw`\s*[,;/]?\s*`;
const PLAIN_PAIR = /^([+-]?\d{1,3}[.,]\d+)\s*°?\s*[,;/\s]\s*([+-]?\d{1,3}[.,]\d+)\s*°?$/;
const PREFIXED_PAIR = new RegExp(String.raw`^([NSEW])\s*${ANGLE}${SEPARATOR}([NSEW])\s*${ANGLE}$`);
const SUFFIXED_PAIR = new RegExp(String.raw`^${ANGLE}\s*([NSEW])${SEPARATOR}${ANGLE}\s*([NSEW])$`);

/** In order of preference: a map link's marker is the destination, while its centre is only the view. */
const LINK_PATTERNS = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /[?&]mlat=(-?\d+\.\d+)&mlon=(-?\d+\.\d+)/,
  /[?&](?:q|query|ll|destination|daddr|coordinate)=(-?\d+\.\d+)(?:,|%2C)(?:\+|%20)?(-?\d+\.\d+)/i,
  /^geo:(-?\d+\.\d+),(-?\d+\.\d+)/i,
  // The view of directions or of search results is not centred on a destination.
  /^(?!.*\/(?:dir|search)\/).*\/@(-?\d+\.\d+),(-?\d+\.\d+)/,
];

/** Parses a number with a decimal point or comma. */
export const parseDecimal = (text) => Number(text.replace(',', '.'));

/** Tests the ranges of WGS84; NaN fails. */
export const isValidPoint = ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

/** Receivers without a fix, and `geo:` links that hold an address, give 0, 0. */
export const isPlaceholderPoint = ({ lat, lng }) => lat === 0 && lng === 0;

const isInEurope = ({ lat, lng }) =>
  lat >= EUROPE.south && lat <= EUROPE.north && lng >= EUROPE.west && lng <= EUROPE.east;

/** Also turns the labels `lat` and `lon` into hemisphere prefixes. */
const normalizeText = (text) =>
  text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\bLAT(?:ITUDE)?\b\s*[:=]?/, 'N')
    .replace(/\b(?:LNG|LON|LONG|LONGITUDE)\b\s*[:=]?/, 'E')
    .replace(/^GPS\b:?|[()[\]]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

const toDegrees = (hemisphere, degrees, minutes = '0', seconds = '0') => {
  if (parseDecimal(minutes) >= 60 || parseDecimal(seconds) >= 60) return NaN;
  const magnitude =
    Math.abs(parseDecimal(degrees)) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return 'SW'.includes(hemisphere) || degrees.startsWith('-') ? -magnitude : magnitude;
};

const parseHemispherePair = (text) => {
  const prefixed = text.match(PREFIXED_PAIR);
  const suffixed = text.match(SUFFIXED_PAIR);
  // Without a fraction or a degree sign, `N7 E45` names two roads.
  if ((!prefixed && !suffixed) || !/\d[.,]\d|°/.test(text)) return null;
  const angles = prefixed
    ? [prefixed.slice(1, 5), prefixed.slice(5, 9)]
    : [
        [suffixed[4], ...suffixed.slice(1, 4)],
        [suffixed[8], ...suffixed.slice(5, 8)],
      ];
  const latitude = angles.find(([hemisphere]) => 'NS'.includes(hemisphere));
  const longitude = angles.find(([hemisphere]) => 'EW'.includes(hemisphere));
  return latitude && longitude ? { lat: toDegrees(...latitude), lng: toDegrees(...longitude) } : null;
};

const parsePlainPair = (text) => {
  const match = text.match(PLAIN_PAIR);
  if (!match) return null;
  const [first, second] = match.slice(1).map(parseDecimal);
  const point = { lat: first, lng: second };
  const swappedPoint = { lat: second, lng: first };
  // GIS tools put the longitude first. Read as typed, such a pair would report no zones in the wrong place.
  return !isInEurope(point) && isInEurope(swappedPoint) ? swappedPoint : point;
};

const parseLink = (text) => {
  const match = LINK_PATTERNS.map((pattern) => text.match(pattern)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
};

/**
 * Reads typed or pasted coordinates: decimal degrees, degrees with minutes and seconds, or a map link.
 * @returns {{ lat: number, lng: number } | null} Null when `text` is anything else.
 */
export const parseCoordinates = (text) => {
  const normalizedText = normalizeText(text);
  const point =
    parseLink(text.trim()) ?? parsePlainPair(normalizedText) ?? parseHemispherePair(normalizedText);
  return point && isValidPoint(point) && !isPlaceholderPoint(point) ? point : null;
};

/** Formats a point with hemispheres, which show how typed coordinates were read. */
export const formatCoordinates = ({ lat, lng }, decimalCount = 5) =>
  `${Math.abs(lat).toFixed(decimalCount)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng).toFixed(decimalCount)}° ${lng < 0 ? 'W' : 'E'}`;
