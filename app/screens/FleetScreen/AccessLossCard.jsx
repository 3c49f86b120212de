import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Column from '../../components/Column.jsx';
import Icon from '../../components/Icon.jsx';
import IconTile from '../../components/IconTile.jsx';
import PlateList from '../../components/PlateList.jsx';
import Row from '../../components/Row.jsx';
import { palette } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';

const lossStyles = {
  ban: { tone: 'danger', icon: 'ban' },
  rule: { tone: 'danger', icon: 'calendar-outline' },
  possible: { tone: 'warning', icon: 'calendar-outline' },
};

/** Vehicles that lose access to a zone on a future date. It opens every vehicle's verdict for that date. */
const AccessLossCard = ({ loss }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const isCompact = useIsCompactScreen();
  const { type, zone, date, vehicles } = loss;
  const text = t(`fleet.loss.${type}`, { count: vehicles.length, date: formatDate(date) });

  return (
    <Card
      label={`${zone.name}, ${text}`}
      onPress={() => navigation.navigate('FleetZone', { zoneId: zone.id, date })}
      style={styles.card}
    >
      <Row>
        <IconTile {...lossStyles[type]} />
        <Column gap={1} isFlexible>
          <AppText weight="semiBold">{zone.name}</AppText>
          <AppText variant="small">{text}</AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color={palette.textMuted} />
      </Row>
      <PlateList vehicles={vehicles} maxCount={isCompact ? 1 : 2} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10 },
});

export default AccessLossCard;
