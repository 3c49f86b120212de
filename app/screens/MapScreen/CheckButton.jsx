import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.jsx';
import { MIN_TOUCH_TARGET } from '../../constants/theme.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';

/** Opens Check destination, with `place` as its stop if given. On a tier without checks it shows a lock. */
const CheckButton = ({ place }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasFeature } = useAccess();
  const isCompact = useIsCompactScreen();
  return (
    <Button
      icon={hasFeature('checks') ? 'navigate' : 'lock-closed'}
      title={t(place ? 'map.checkPlace' : 'common.screen.Check')}
      onPress={() => navigation.navigate('Check', place ? { stop: place } : undefined)}
      style={isCompact && styles.compact}
    />
  );
};

const styles = StyleSheet.create({
  compact: { minHeight: MIN_TOUCH_TARGET },
});

export default CheckButton;
