import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card.jsx';
import Column from '../../components/Column.jsx';
import DaySwitch from '../../components/DaySwitch.jsx';
import AccessMeter from '../../components/fleet/AccessMeter.jsx';
import FootNote from '../../components/FootNote.jsx';
import ListRow from '../../components/ListRow.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import { zoneTypeIcons } from '../../constants/statusStyles.js';
import { spacing } from '../../constants/theme.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useOpenZone } from '../../hooks/useOpenZone.js';
import { usePendingBanText } from '../../hooks/usePendingBanText.js';

/** The zone, the day switch and the count. A `laterDate` after tomorrow becomes a third choice of day. */
const ZoneSummary = ({ zone, access, laterDate, onChangeDate }) => {
  const { t } = useTranslation();
  const { formatCountry, formatDate } = useFormat();
  const { today, tomorrow } = useDays();
  const openZone = useOpenZone();
  const pendingBanText = usePendingBanText(access);
  const switchProps = { value: access.date, onChange: onChangeDate };

  return (
    <Card style={styles.card}>
      <ListRow
        icon={zoneTypeIcons[zone.type]}
        title={zone.name}
        subtitle={formatCountry(zone.country)}
        onPress={() => openZone(zone.id, access.date > tomorrow ? undefined : access.date)}
      />
      <Column>
        {laterDate > tomorrow ? (
          <SegmentedControl
            label={t('common.day')}
            options={[
              { value: today, title: t('common.today') },
              { value: tomorrow, title: t('common.tomorrow') },
              { value: laterDate, title: formatDate(laterDate) },
            ]}
            {...switchProps}
          />
        ) : (
          <DaySwitch {...switchProps} />
        )}
        <AccessMeter label={t('fleet.zone.mayEnter')} access={access} />
        {pendingBanText && <FootNote icon="time-outline" text={pendingBanText} />}
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});

export default ZoneSummary;
