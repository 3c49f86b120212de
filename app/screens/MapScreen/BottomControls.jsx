import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../components/Column.jsx';
import IconButton from '../../components/IconButton.jsx';
import PlaceRow from '../../components/places/PlaceRow.jsx';
import Row from '../../components/Row.jsx';
import { palette, spacing } from '../../constants/theme.js';
import BottomPanel from './BottomPanel.jsx';
import CheckButton from './CheckButton.jsx';
import DaySummary from './DaySummary.jsx';
import Legend from './Legend.jsx';

/** The legend, the map's buttons, and the panel with the day's summary or the searched `place`. */
const BottomControls = ({ date, place, location, onClearPlace, onSelectZone, onOpenLegend }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = { isFloating: true, size: 22, color: palette.accent };
  return (
    <>
      <Row gap={spacing.xs} align="flex-end" isSpread style={styles.row}>
        <Legend onPress={onOpenLegend} />
        <Column gap={spacing.sm}>
          <IconButton
            {...buttonProps}
            icon="list"
            label={t('map.list.title')}
            onPress={() => navigation.navigate('ZoneList', { date })}
          />
          <IconButton
            {...buttonProps}
            icon={location.isLocating ? 'hourglass-outline' : 'locate'}
            label={t('map.location.show')}
            aria-busy={location.isLocating}
            onPress={location.locateDevice}
          />
        </Column>
      </Row>
      <BottomPanel>
        {place ? (
          <PlaceRow
            place={place}
            accessory={<IconButton icon="close" label={t('map.removePin')} onPress={onClearPlace} />}
            style={styles.placeRow}
          />
        ) : (
          <DaySummary date={date} onSelectZone={onSelectZone} />
        )}
        <CheckButton place={place} />
      </BottomPanel>
    </>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm, pointerEvents: 'box-none' },
  placeRow: { paddingVertical: spacing.xs },
});

export default BottomControls;
