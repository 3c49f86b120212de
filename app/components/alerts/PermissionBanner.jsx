import { useTranslation } from 'react-i18next';

import { useAlertPermission } from '../../hooks/useAlertPermission.js';
import { useRelevantZones } from '../../hooks/useRelevantZones.js';
import { useSettings } from '../../hooks/useSettings.js';
import Banner from '../Banner.jsx';

/** Explains a missing notification permission, unless the user has switched notifications off. */
const PermissionBanner = ({ style }) => {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const { status, requestPermission, openSystemSettings } = useAlertPermission();
  const hasZones = useRelevantZones().size > 0;
  const isDenied = status === 'denied';
  // Without zones, the prompt comes with the first watched zone or saved trip.
  const isMissing = isDenied || (status === 'requestable' && hasZones);
  if (!isMissing || !settings.notifications_enabled) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t('alerts.permission.title')}
      message={
        isDenied
          ? t('alerts.permission.denied')
          : t('alerts.permission.requestable', { time: settings.alert_time })
      }
      actionTitle={t(isDenied ? 'alerts.permission.openSettings' : 'alerts.permission.allow')}
      onAction={() => (isDenied ? openSystemSettings() : requestPermission())}
      style={style}
    />
  );
};

export default PermissionBanner;
