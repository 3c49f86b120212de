import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PermissionBanner from '../../components/alerts/PermissionBanner.jsx';
import Badge from '../../components/Badge.jsx';
import ListRow from '../../components/ListRow.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { getRequiredTier } from '../../domain/access.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useSettingsEditor } from './useSettingsEditor.js';

const rowIcons = { notification: 'notifications-outline', email: 'mail-outline', time: 'time-outline' };

/** Each row opens Alerts, whose locked view explains the upgrade. */
const LockedRows = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {Object.entries(rowIcons).map(([row, icon]) => (
        <ListRow
          key={row}
          icon={icon}
          tone="neutral"
          title={t(`settings.alerts.${row}`)}
          label={`${t(`settings.alerts.${row}`)}, ${t('locked.title.alerts')}`}
          accessory={<Badge icon="lock-closed" text={t(`common.tier.${getRequiredTier('alerts')}`)} />}
          trailingIcon={null}
          onPress={() => navigation.navigate('Alerts')}
        />
      ))}
    </RowGroup>
  );
};

const EditableRows = () => {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { settings, saveSettings, isDisabled } = useSettingsEditor();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getRowProps = (row) => ({ icon: rowIcons[row], title: t(`settings.alerts.${row}`), isDisabled });
  return (
    <>
      <PermissionBanner />
      <RowGroup>
        <SwitchRow
          {...getRowProps('notification')}
          value={settings.notifications_enabled}
          onChange={(isEnabled) => saveSettings({ notifications_enabled: isEnabled })}
        />
        <SwitchRow
          {...getRowProps('email')}
          subtitle={t('settings.alerts.emailDetail')}
          value={settings.email_alerts_enabled}
          onChange={(isEnabled) => saveSettings({ email_alerts_enabled: isEnabled })}
        />
        <ListRow {...getRowProps('time')} value={settings.alert_time} onPress={() => setIsPickerOpen(true)} />
      </RowGroup>
      {isPickerOpen && (
        <DatePicker
          mode="time"
          title={t('settings.alerts.time')}
          value={settings.alert_time}
          onChange={(time) => saveSettings({ alert_time: time })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

const AlertSettings = () => {
  const { t } = useTranslation();
  const { hasFeature } = useAccess();
  return (
    <>
      <SectionLabel title={t('settings.alerts.title')} />
      {hasFeature('alerts') ? <EditableRows /> : <LockedRows />}
    </>
  );
};

export default AlertSettings;
