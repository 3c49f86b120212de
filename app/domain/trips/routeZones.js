import { getDistanceToSegment, toPosition } from '../geometry/distance.js';
import { findHighwayContacts } from './legZones.js';
import { getSegmentLengths, MAX_TRACED_SEGMENT_METERS, sumValues } from './route.js';

/** How far a stop may be from a route, beyond its own radius, and still count as served by it. */
const MAX_STOP_OFFSET_METERS = 5000;

const isGap = (segmentLength) => segmentLength > MAX_TRACED_SEGMENT_METERS;

/** Splits a route into traced sections and gaps, as ranges of point indexes. */
const splitIntoSections = (segmentLengths) => {
  const sections = [];
  segmentLengths.forEach((length, index) => {
    const section = sections.at(-1);
    if (section && !section.isGap && !isGap(length)) section.endIndex = index + 1;
    else sections.push({ startIndex: index, endIndex: index + 1, isGap: isGap(length) });
  });
  return sections;
};

const findSectionContacts = (route, section, zoneIndex) => {
  const positions = route.points.slice(section.startIndex, section.endIndex + 1);
  const labelContacts = (contacts, relation) =>
    contacts.map(({ zone, offset }) => ({ zone, relation, offset: section.startIndex + offset }));
  const nearContacts = zoneIndex.findLineContacts(positions, { radiusMeters: route.radius_m });

  if (section.isGap) {
    return labelContacts([...nearContacts, ...findHighwayContacts(...positions, zoneIndex)], 'may_be_on_way');
  }
  const filterZone = (zone) => nearContacts.some((contact) => contact.zone === zone);
  return [
    ...labelContacts(zoneIndex.findLineContacts(positions, { isExact: true, filterZone }), 'crosses'),
    ...labelContacts(nearContacts, 'may_cross'),
  ];
};

/**
 * Lists each zone of a route once, in driving order, with the distance at which it is first entered.
 * A zone that is only within the route's radius is `may_cross`; one along a gap is `may_be_on_way`.
 */
export const findRouteZones = (route, zoneIndex) => {
  const segmentLengths = getSegmentLengths(route.points);
  const getDistanceAtOffset = (offset) =>
    sumValues(segmentLengths.slice(0, Math.floor(offset))) +
    (offset % 1) * (segmentLengths[Math.floor(offset)] ?? 0);

  const contactsByZone = new Map();
  for (const section of splitIntoSections(segmentLengths)) {
    for (const contact of findSectionContacts(route, section, zoneIndex)) {
      const knownContact = contactsByZone.get(contact.zone);
      const isFirstCrossing = contact.relation === 'crosses' && knownContact?.relation !== 'crosses';
      if (!knownContact || isFirstCrossing) contactsByZone.set(contact.zone, contact);
    }
  }

  return {
    hits: [...contactsByZone.values()]
      .sort((first, second) => first.offset - second.offset)
      .map(({ zone, relation, offset }) => ({ zone, relation, distanceMeters: getDistanceAtOffset(offset) })),
    lengthMeters: sumValues(segmentLengths),
    untracedMeters: sumValues(segmentLengths.filter(isGap)),
  };
};

/** Tests whether `route` passes `stop`. A route that does not says nothing about the legs of that stop. */
export const doesRoutePassStop = (route, stop) => {
  const position = toPosition(stop);
  const maxDistance = stop.radius_m + MAX_STOP_OFFSET_METERS;
  return route.points.some(
    (point, index) =>
      index > 0 && getDistanceToSegment(position, route.points[index - 1], point) <= maxDistance,
  );
};
