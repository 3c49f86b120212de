import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../Button.jsx';

const OpenMapButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMap = () => navigation.navigate('Main', { screen: 'Map' }, { pop: true });
  return <Button icon="map" title={t('alerts.openMap')} onPress={openMap} />;
};

export default OpenMapButton;
