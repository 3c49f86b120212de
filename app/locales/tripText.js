import { toDateString } from '../domain/dates.js';
import { getShortPlaceName } from '../domain/trips/places.js';
import { describeFindings, getVerdictTitle } from './verdictText.js';

/** Returns the status of a trip's check in words. */
export const getCheckTitle = (check, t) => {
  const worstVerdict = check.findings[0]?.verdict;
  return worstVerdict ? getVerdictTitle(worstVerdict, t) : t(`check.outcome.${check.status}`);
};

/** Returns what to do about the worst verdict of a check. */
export const getCheckAdvice = ({ status, findings }, t) =>
  status === 'allowed'
    ? t('check.advice.allowed', { count: findings.length })
    : t(`check.advice.${status}`, { zone: findings[0]?.zone.name });

/** Returns how a trip meets a zone and, on a route, where. */
export const describeRelation = ({ relation, distanceMeters }, { t, format }) => {
  const relationText = t(`check.relation.${relation}`);
  if (distanceMeters === undefined) return relationText;
  const position =
    distanceMeters === 0
      ? t('check.route.start')
      : t('check.route.after', { distance: format.formatDistance(distanceMeters) });
  return relation === 'crosses' ? position : `${position} · ${relationText}`;
};

/** Returns the reasons, if any, why a check's route may not be the road that is driven. */
export const describeRouteWarnings = ({ stops, route }, { t, format }) =>
  [
    route?.untracedMeters > 0 &&
      t('check.route.gaps', { distance: format.formatDistance(route.untracedMeters) }),
    route && stops.some(({ isOnRoute }) => !isOnRoute) && t('check.route.stopsApart'),
  ].filter(Boolean);

/** Returns what a check did and did not look at. */
export const describeCheckScope = ({ stops, route }, t) => {
  if (!route) return [t(stops.length > 1 ? 'check.result.notTraced' : 'check.result.singleStop')];
  const hasUntracedLeg = stops.length > 1 && stops.some(({ isOnRoute }) => !isOnRoute);
  return [t('check.result.traced'), hasUntracedLeg && t('check.result.notTraced')].filter(Boolean);
};

/** Returns the name that a new trip is offered. */
export const getDefaultTripName = ({ stops, route }) =>
  route?.name || [...new Set([stops[0], stops.at(-1)].map(getShortPlaceName))].join(' – ');

const describeHit = (hit, context) => {
  const heading = `• ${hit.zone.name} (${describeRelation(hit, context)})`;
  if (!hit.verdict) return [heading];
  const reasons = describeFindings(hit.verdict, context).map(
    ({ title, details }) => `  ${[title, ...details].join(' · ')}`,
  );
  return [`${heading}: ${getVerdictTitle(hit.verdict, context.t)}`, ...reasons];
};

/**
 * Words a trip and its check as plain text for sharing.
 * @param {{ t: Function, format: object, vehicle: object | null, lastSyncedAt: string }} context
 */
export const formatTripText = (trip, check, context) => {
  const { t, format, vehicle, lastSyncedAt } = context;
  const describeHits = (hits) => hits.flatMap((hit) => describeHit(hit, context));
  const describeSection = (heading, hits, emptyText) => [
    heading,
    ...(hits.length > 0 ? describeHits(hits) : [emptyText]),
  ];
  // The reader may open the text on another day, so no date or time is relative to today.
  const syncTime = `${format.formatDate(toDateString(lastSyncedAt))}, ${format.formatTime(lastSyncedAt)}`;

  const paragraphs = [
    [
      trip.name,
      [format.formatDate(trip.date), vehicle?.plate].filter(Boolean).join(' · '),
      getCheckTitle(check, t),
    ],
    ...check.stops.map(({ stop, hits, legHits }, index) => [
      ...describeSection(`${index + 1}. ${stop.address}`, hits, t('check.outcome.no_zones')),
      ...describeHits(legHits),
    ]),
    check.route && describeSection(t('check.route.title'), check.route.hits, t('check.route.noZones')),
    [
      ...describeRouteWarnings(check, context),
      ...describeCheckScope(check, t),
      t('common.dataFrom', { time: syncTime }),
      t('common.disclaimer'),
    ],
  ];
  return paragraphs
    .filter(Boolean)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
};
