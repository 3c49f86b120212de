import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../IconButton.jsx';
import { palette, radii } from '../../constants/theme.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useAlertPermission } from '../../hooks/useAlertPermission.js';
import { useEditRunner } from '../../hooks/useEditRunner.js';
import { useEdits } from '../../hooks/useEdits.js';
import { useRecord } from '../../hooks/useRecord.js';

const WatchButton = ({ zone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasFeature, canEdit } = useAccess();
  const { saveRecord, deleteRecord } = useEdits();
  const runEdit = useEditRunner();
  const { requestPermissionOnce } = useAlertPermission();
  const isWatched = Boolean(useRecord('watched_zones', zone.id));
  const isLocked = !hasFeature('watchlist');
  const { name } = zone;

  const watchZone = async () => {
    const isSaved = await runEdit(
      () => saveRecord('watched_zones', { id: zone.id }),
      t('zone.watchAdded', { name }),
    );
    if (isSaved) await requestPermissionOnce();
  };

  const toggleWatch = () => {
    // Above the tier, the watchlist shows the locked view with its explanation.
    if (isLocked) navigation.navigate('Watchlist');
    else if (isWatched)
      runEdit(() => deleteRecord('watched_zones', zone.id), t('zone.watchRemoved', { name }));
    else watchZone();
  };

  return (
    <IconButton
      role="switch"
      label={t('zone.watchLabel', { name })}
      aria-checked={isWatched}
      icon={isWatched ? 'notifications' : 'notifications-outline'}
      size={22}
      color={isWatched ? palette.textInverse : palette.accent}
      isDisabled={!isLocked && !canEdit}
      onPress={toggleWatch}
      style={[styles.button, isWatched && styles.watched]}
    />
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill, backgroundColor: palette.accentTint },
  watched: { backgroundColor: palette.accent },
});

export default WatchButton;
