import { groupBy } from '../domain/groupBy.js';

// Most urgent first.
const STATUSES = ['ban', 'restriction', 'lifted', 'info'];
const MAX_TITLE_ZONE_COUNT = 2;

const compareUpdates = (first, second) =>
  STATUSES.indexOf(first.announcement.status) - STATUSES.indexOf(second.announcement.status) ||
  first.announcement.date.localeCompare(second.announcement.date) ||
  first.zone.name.localeCompare(second.zone.name);

const listZoneNames = (updates) => [...new Set(updates.map(({ zone }) => zone.name))];

const isCorrection = ({ notice, previous }) => Boolean(notice && previous) && previous.status !== 'lifted';

/** Names only the zones of one status and day, so that it never overstates another zone's notice. */
const createTitle = (updates, deliveryDate, t) => {
  const { status, date } = updates[0].announcement;
  const allNames = listZoneNames(updates);
  const names = allNames.slice(0, MAX_TITLE_ZONE_COUNT).join(', ');
  const count = allNames.length - MAX_TITLE_ZONE_COUNT;
  const zones = count > 0 ? t('alerts.notification.namesAndMore', { names, count }) : names;
  const title =
    date === deliveryDate
      ? t(`alerts.notification.today.${status}`, { zones })
      : t(`alerts.notification.tomorrow.${status}`, { zones });
  return updates.every(isCorrection) ? t('alerts.notification.correction', { title }) : title;
};

/**
 * Returns the `title` and `body` of a planned notification, bans first. Each line of the body has its
 * date, because "tomorrow" is wrong when the notification is read the next morning.
 * @param {import('../domain/alerts/notificationPlan.js').PlannedNotification} notification
 */
export const describeNotification = ({ updates, deliveryDate }, { t, format }) => {
  const sortedUpdates = [...updates].sort(compareUpdates);
  const groups = [...groupBy(sortedUpdates, ({ announcement: { status, date } }) => status + date).values()];
  const lines = groups.map((group) => {
    const { status, date } = group[0].announcement;
    const zones = listZoneNames(group).join(', ');
    return t(`alerts.notification.line.${status}`, { date: format.formatDay(date), zones });
  });

  const noticeIds = new Set(updates.map(({ announcement }) => announcement.notice_id));
  if (noticeIds.size === 1 && sortedUpdates[0].notice) lines.push(sortedUpdates[0].notice.summary);
  if (updates.some(({ notice }) => !notice)) lines.push(t('alerts.notification.rulesStillApply'));
  return { title: createTitle(groups[0], deliveryDate, t), body: lines.join('\n') };
};
