import { getDistance } from './distance.js';

const POSTCODE_LAYOUTS = {
  PL: '$1$2-$3$4',
  CZ: '$1$2$3 $4',
  SK: '$1$2$3 $4',
  SE: '$1$2$3 $4',
  GR: '$1$2$3 $4',
};

const toResult = ({ lat, lng, radius_m, country }, label, precision) => ({
  lat,
  lng,
  label,
  precision,
  radius_m,
  country,
});

function formatPostcodeLabel({ search_key: code, country }, town) {
  if (country === 'GB' || country === 'IE') return `${town} ${code}`;
  return `${code.replace(/^(\d)(\d)(\d)(\d\d)$/, POSTCODE_LAYOUTS[country] ?? '$&')} ${town}`;
}

function formatLocalityLabel({ name, town, region }) {
  const context = town ?? region;
  return context && !name.startsWith(context) && context !== `Greater ${name}` ? `${name}, ${context}` : name;
}

/** Turns a ranked candidate into an API result, using the smaller circle of its postcode and its locality. */
export function createGazetteerResult({ locality, postcode }) {
  if (!locality) return toResult(postcode, formatPostcodeLabel(postcode, postcode.town), postcode.precision);
  const localityPrecision = locality.town ? 'district' : 'town';
  if (!postcode) return toResult(locality, formatLocalityLabel(locality), localityPrecision);

  const town = locality.town ?? locality.name;
  // The source places some suburbs' postcodes inside the neighbouring city.
  const isPostcodeSmaller =
    postcode.precision === 'postcode' && postcode.town === town && postcode.radius_m <= locality.radius_m;
  // A post town also serves villages far outside it, so there the postcode decides.
  const isPostTown =
    postcode.country === 'GB' && getDistance(postcode, locality) + postcode.radius_m / 2 > locality.radius_m;
  if (isPostcodeSmaller || isPostTown) {
    return toResult(postcode, formatPostcodeLabel(postcode, town), postcode.precision);
  }
  const name = locality.town ? formatLocalityLabel(locality) : locality.name;
  return toResult(locality, formatPostcodeLabel(postcode, name), localityPrecision);
}
