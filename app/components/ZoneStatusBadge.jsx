import { useTranslation } from 'react-i18next';
import { zoneStatusStyles } from '../constants/statusStyles.js';
import Badge from './Badge.jsx';

/** `status` is `ban`, `notice`, `normal`, or `lifted` for a single notice. */
const ZoneStatusBadge = ({ status, style }) => {
  const { t } = useTranslation();
  return <Badge text={t(`common.zoneStatus.${status}`)} {...zoneStatusStyles[status]} style={style} />;
};

export default ZoneStatusBadge;
