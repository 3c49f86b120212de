import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ListRow from '../../components/ListRow.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import { useFormat } from '../../hooks/useFormat.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';

/** The penalty, the authority, and how far the zone's data can be trusted. */
const ZoneFacts = ({ zone }) => {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormat();
  const openLink = useOpenLink();
  return (
    <RowGroup variant="plain" style={styles.group}>
      {Boolean(zone.penalty_summary) && (
        <ListRow icon="cash-outline" title={t('zone.penalty')} subtitle={zone.penalty_summary} />
      )}
      <ListRow icon="business-outline" title={zone.authority} subtitle={t('zone.authority')} />
      {Boolean(zone.source_url) && (
        <ListRow
          role="link"
          icon="globe-outline"
          title={t('zone.source')}
          subtitle={new URL(zone.source_url).hostname}
          trailingIcon="open-outline"
          onPress={() => openLink(zone.source_url)}
        />
      )}
      {zone.verified_on ? (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('zone.verified', { date: formatDate(zone.verified_on) })}
        />
      ) : (
        <ListRow
          icon="shield-outline"
          tone="warning"
          title={t('zone.unverified')}
          subtitle={t(`zone.evidence.${zone.evidence}`)}
        />
      )}
      {zone.is_outline_approximate ? (
        <ListRow
          icon="scan-outline"
          tone="warning"
          title={t('zone.approximate')}
          subtitle={t('zone.approximateDetail', { distance: formatDistance(zone.outline_accuracy_m) })}
        />
      ) : (
        <ListRow icon="map-outline" title={t('zone.official')} subtitle={zone.outline_source} />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  group: { paddingHorizontal: 0 },
});

export default ZoneFacts;
