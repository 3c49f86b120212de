import { renderMessage } from '../mail/layout.js';
import { getTranslator } from '../mail/translations.js';

// Most urgent first.
const STATUSES = ['ban', 'restriction', 'lifted', 'info'];
const STATUS_TONES = { ban: 'danger', restriction: 'warning', lifted: 'neutral', info: 'neutral' };
const MAX_LISTED_NAME_COUNT = 3;

const getStatus = ({ change, severity }) => (change === 'lifted' ? 'lifted' : severity);

const compareAlerts = (first, second) =>
  STATUSES.indexOf(getStatus(first)) - STATUSES.indexOf(getStatus(second)) ||
  first.date.localeCompare(second.date) ||
  first.zone_name.localeCompare(second.zone_name);

const formatsByLanguage = new Map();

/** Intl formatters are slow to create, and one pass renders thousands of emails. */
function getFormats(language) {
  if (!formatsByLanguage.has(language)) {
    const locale = language === 'en' ? 'en-GB' : language;
    const date = new Intl.DateTimeFormat(locale, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    });
    formatsByLanguage.set(language, { date, list: new Intl.ListFormat(locale) });
  }
  return formatsByLanguage.get(language);
}

const formatDate = (date, language) => getFormats(language).date.format(new Date(date));

function formatNames(allNames, t) {
  const uniqueNames = [...new Set(allNames)];
  const names = uniqueNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const remainingCount = uniqueNames.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0 ? t('alerts.namesAndMore', { names, count: remainingCount }) : names;
}

function describeVehicles({ affected_classes, has_vehicle_filters }, language, t) {
  if (affected_classes.length === 0)
    return t(has_vehicle_filters ? 'alerts.someVehicles' : 'alerts.allVehicles');
  const classNames = affected_classes.map((vehicleClass) => t(`alerts.classes.${vehicleClass}`));
  const classes = getFormats(language).list.format(classNames);
  return t(has_vehicle_filters ? 'alerts.someOfClasses' : 'alerts.allOfClasses', { classes });
}

function listDetails(alert, language, t) {
  if (alert.change === 'lifted')
    return [t('alerts.liftedSummary', { summary: alert.summary }), t('alerts.normalRules')];
  return [
    alert.change === 'corrected' && t('alerts.corrected'),
    alert.summary,
    describeVehicles(alert, language, t),
    alert.time_window && t('alerts.hours', { hours: alert.time_window }),
    alert.effective_until > alert.date &&
      t('alerts.until', { date: formatDate(alert.effective_until, language) }),
  ];
}

function createCard(alert, language, t) {
  const status = getStatus(alert);
  const lines = [
    ...listDetails(alert, language, t),
    alert.trip_names.length > 0 && t('alerts.trips', { trips: formatNames(alert.trip_names, t) }),
    t('alerts.source', { authority: alert.source_authority }),
  ];
  const title = t(`alerts.cardTitle.${status}`, { zone: alert.zone_name });
  return { type: 'card', title, tone: STATUS_TONES[status], lines: lines.filter(Boolean) };
}

/** Names the zones of the most urgent status and day, so that a subject never overstates another zone's notice. */
function createSubject(alerts, today, t) {
  const [{ date }] = alerts;
  const status = getStatus(alerts[0]);
  const leading = alerts.filter((alert) => getStatus(alert) === status && alert.date === date);
  const zones = formatNames(
    leading.map(({ zone_name }) => zone_name),
    t,
  );
  const headline = t(`alerts.${date === today ? 'subjectToday' : 'subjectTomorrow'}.${status}`, { zones });
  const isCorrection = leading.every(({ change }) => change === 'corrected');
  const subject = isCorrection ? t('alerts.subjectCorrected', { subject: headline }) : headline;
  const otherCount = alerts.length - leading.length;
  return otherCount > 0 ? t('alerts.subjectAndMore', { subject, count: otherCount }) : subject;
}

/** A notice in force today and tomorrow gets one card, under today, which names its last day. */
const isRepeated = (alert, alerts) =>
  alert.change !== 'lifted' &&
  alerts.some(
    (other) => other.notice_id === alert.notice_id && other.date < alert.date && other.change !== 'lifted',
  );

/**
 * Renders one user's alerts by day, bans first.
 * @param {{ language: string, today: string, alerts: import('./findDueAlerts.js').Alert[] }} recipient
 * @returns {{ subject: string, text: string, html: string }}
 */
export function renderAlertEmail({ language, today, alerts: allAlerts }, { publicUrl }) {
  const t = getTranslator(language);
  const alerts = allAlerts.filter((alert) => !isRepeated(alert, allAlerts)).sort(compareAlerts);
  const dates = [...new Set(alerts.map(({ date }) => date))].sort();
  const dayBlocks = dates.flatMap((date) => [
    {
      type: 'heading',
      text: t(date === today ? 'alerts.today' : 'alerts.tomorrow', { date: formatDate(date, language) }),
    },
    ...alerts.filter((alert) => alert.date === date).map((alert) => createCard(alert, language, t)),
  ]);
  return renderMessage({
    language,
    subject: createSubject(alerts, today, t),
    title: t('alerts.title'),
    blocks: [
      ...dayBlocks,
      { type: 'button', text: t('alerts.action'), url: `${publicUrl}/open/alerts` },
      { type: 'note', text: t('alerts.disclaimer') },
      { type: 'note', text: t('alerts.reason') },
    ],
  });
}
