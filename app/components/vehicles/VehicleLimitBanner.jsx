import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../hooks/useAccess.js';
import Banner from '../Banner.jsx';

/** Explains the tier's vehicle limit. `message` replaces the general explanation. */
const VehicleLimitBanner = ({ message }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicleLimit } = useAccess();
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      title={t('vehicles.limit.title', { count: vehicleLimit })}
      message={message ?? t('vehicles.limit.message')}
      actionTitle={t('common.viewContract')}
      onAction={() => navigation.navigate('Contract')}
    />
  );
};

export default VehicleLimitBanner;
