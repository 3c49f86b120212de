import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.jsx';
import { useOpenLink } from '../../hooks/useOpenLink.js';

/** Points private users to the provider's free app. It is a link only if the build names the app's URL. */
const FreeAppRow = () => {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const url = process.env.EXPO_PUBLIC_FREE_APP_URL;
  return (
    <ListRow
      icon="car-outline"
      title={t('auth.freeApp.title')}
      subtitle={t(url ? 'auth.freeApp.link' : 'auth.freeApp.text')}
      role="link"
      trailingIcon="open-outline"
      onPress={url ? () => openLink(url) : undefined}
    />
  );
};

export default FreeAppRow;
