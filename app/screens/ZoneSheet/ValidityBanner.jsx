import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.jsx';
import { isZoneInForce } from '../../domain/zoneStatus.js';
import { useFormat } from '../../hooks/useFormat.js';

/** Says when a zone that is not in force on `date` starts or ended. */
const ValidityBanner = ({ zone, date }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (isZoneInForce(zone, date)) return null;
  const isFuture = Boolean(zone.valid_from) && date < zone.valid_from;
  const title = isFuture
    ? t('zone.startsOn', { date: formatDate(zone.valid_from) })
    : t('zone.endedOn', { date: formatDate(zone.valid_to) });
  return <Banner tone="neutral" icon="calendar-outline" title={title} />;
};

export default ValidityBanner;
