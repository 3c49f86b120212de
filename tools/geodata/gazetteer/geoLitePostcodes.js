import { Reader } from 'mmdb-lib';
import { isInCoverage } from '../../../server/src/geocode/coverage.js';
import { createPostcodeKey } from '../../../server/src/geocode/searchKeys.js';
import { readPackageFile } from './packageFiles.js';

const FIRST_MULTICAST_ADDRESS = 224 * 2 ** 24;

const formatIpAddress = (address) => [24, 16, 8, 0].map((shift) => (address >>> shift) & 255).join('.');

/** Every distinct position that GeoLite2 gives for a European postcode, with its number of IP networks. */
export function readPostcodePoints() {
  const reader = new Reader(readPackageFile('geoip-database/GeoLite2-City.mmdb'), { cache: new Map() });
  const points = new Map();
  let address = 2 ** 24;
  while (address < FIRST_MULTICAST_ADDRESS) {
    const [record, prefixLength] = reader.getWithPrefixLength(formatIpAddress(address));
    address += 2 ** (32 - prefixLength);
    if (!record?.postal || !record.country || !record.city) continue;
    const point = {
      country: record.country.iso_code,
      code: createPostcodeKey(record.postal.code),
      lat: record.location.latitude,
      lng: record.location.longitude,
      geonameId: record.city.geoname_id,
      townName: record.city.names.en,
    };
    if (!isInCoverage(point)) continue;
    const key = Object.values(point).join();
    points.set(key, { ...point, networkCount: (points.get(key)?.networkCount ?? 0) + 1 });
  }
  return [...points.values()];
}
