import { groupBy } from '../groupBy.js';
import { compareVerdicts } from '../verdictStatus.js';
import { isZoneInForce } from '../zoneStatus.js';
import { getStatusesByZoneId, STATUS_ORDER } from './zoneScene.js';

const compareStatuses = (first, second) =>
  STATUS_ORDER.indexOf(second.status) - STATUS_ORDER.indexOf(first.status);

/** Pairs each zone with its status on `date`, which is null for a zone that is not in force. */
export const getZoneItems = ({ zones, notices, date }) => {
  const statusesByZoneId = getStatusesByZoneId(notices, date);
  return zones.map((zone) => ({
    zone,
    status: isZoneInForce(zone, date) ? (statusesByZoneId.get(zone.id) ?? 'normal') : null,
  }));
};

/** Sorts items by `verdict` where they have one, then by status, then by name. */
export const sortWorstFirst = (items) =>
  [...items].sort(
    (first, second) =>
      (first.verdict && second.verdict && compareVerdicts(first.verdict, second.verdict)) ||
      compareStatuses(first, second) ||
      first.zone.name.localeCompare(second.zone.name),
  );

/** The zones with a ban and those with another notice on `date`. */
export const getDaySummary = ({ zones, notices, date }) => {
  const items = getZoneItems({ zones, notices, date });
  const getItems = (status) => sortWorstFirst(items.filter((item) => item.status === status));
  return { bans: getItems('ban'), notices: getItems('notice') };
};

/** Groups items into SectionList sections. `compareTexts` orders both the countries and their zones. */
export const groupByCountry = (items, getCountryName, compareTexts) =>
  [...groupBy(items, (item) => item.zone.country)]
    .map(([country, countryItems]) => ({
      key: country,
      title: getCountryName(country),
      data: countryItems.sort((first, second) => compareTexts(first.zone.name, second.zone.name)),
    }))
    .sort((first, second) => compareTexts(first.title, second.title));
