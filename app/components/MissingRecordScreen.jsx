import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import Screen from './Screen.jsx';
import ScrollBody from './ScrollBody.jsx';

/** Shown for a record that a sync has deleted. */
const MissingRecordScreen = ({ title }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <ScrollBody>
        <EmptyState
          icon="help"
          tone="neutral"
          title={t('vehicles.missing.title')}
          message={t('vehicles.missing.message')}
        >
          <Button title={t('vehicles.missing.goBack')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
};

export default MissingRecordScreen;
