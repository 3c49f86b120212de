import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow.jsx';

const PasswordRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="key-outline"
      title={t('auth.setPassword.title')}
      onPress={() => navigation.navigate('SetPassword')}
    />
  );
};

export default PasswordRow;
