import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card.jsx';
import PendingMark from '../../components/PendingMark.jsx';
import Row from '../../components/Row.jsx';
import ZoneRow from '../../components/ZoneRow.jsx';
import { spacing } from '../../constants/theme.js';
import { getZoneStatus, isZoneInForce } from '../../domain/zoneStatus.js';
import { useDays } from '../../hooks/useDays.js';
import { useOpenZone } from '../../hooks/useOpenZone.js';
import { usePendingIds } from '../../hooks/usePendingIds.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';
import WatchButton from '../../components/alerts/WatchButton.jsx';

/** A zone with tomorrow's status and its watch switch. */
const WatchlistRow = ({ zone }) => {
  const { tomorrow } = useDays();
  const openZone = useOpenZone();
  const isPending = usePendingIds('watched_zones').has(zone.id);
  const noticeStatus = getZoneStatus(useVerdictLookup().getZoneRecords(zone.id).notices, tomorrow);
  const status = noticeStatus !== 'normal' || isZoneInForce(zone, tomorrow) ? noticeStatus : null;
  return (
    <Card style={styles.card}>
      <Row gap={spacing.sm}>
        <ZoneRow
          zone={zone}
          status={status}
          hasCountry
          trailingIcon={null}
          onPress={() => openZone(zone.id)}
          style={styles.zone}
        />
        <WatchButton zone={zone} />
      </Row>
      {isPending && <PendingMark style={styles.pending} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingRight: spacing.md },
  zone: { flex: 1 },
  pending: { paddingBottom: spacing.sm },
});

export default memo(WatchlistRow);
