import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import Touchable from '../../components/Touchable.jsx';
import { COMPACT_FONT_SCALE, palette, radii, shadows } from '../../constants/theme.js';
import { toDateString } from '../../domain/dates.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

const HIT_SLOP = 10;

/** The date and time of the last sync. It turns dark when the data may be stale, and syncs on a press. */
const SyncPill = () => {
  const { t } = useTranslation();
  const { formatShortDay, formatTime, formatDateTime } = useFormat();
  const { isSyncing, isOffline, lastError, lastSyncedAt, sync } = useSyncStatus();
  if (!lastSyncedAt) return null;

  const isStale = isOffline || Boolean(lastError);
  const text = isStale
    ? t(isOffline ? 'common.offlineDataFrom' : 'common.syncFailedDataFrom', {
        time: formatDateTime(lastSyncedAt),
      })
    : t('map.synced', { date: formatShortDay(toDateString(lastSyncedAt)), time: formatTime(lastSyncedAt) });
  const iconColor = isStale ? palette.textInverse : palette.accent;
  return (
    <Touchable
      label={text}
      accessibilityHint={t('map.syncHint')}
      hitSlop={HIT_SLOP}
      onPress={() => sync()}
      style={[styles.pill, isStale && styles.stale]}
    >
      {isSyncing ? (
        <ActivityIndicator aria-hidden color={iconColor} style={styles.spinner} />
      ) : (
        <Icon name={isStale ? 'cloud-offline-outline' : 'sync-outline'} size={15} color={iconColor} />
      )}
      <AppText
        variant="caption"
        weight="medium"
        color={isStale ? palette.textInverse : palette.textSecondary}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: 28,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.tile,
    backgroundColor: palette.surface,
    ...shadows.raised,
  },
  stale: { backgroundColor: palette.surfaceDark },
  spinner: { width: 15, height: 15, transform: [{ scale: 0.7 }] },
  text: { flexShrink: 1 },
});

export default SyncPill;
