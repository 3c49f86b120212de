import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Row from '../../components/Row.jsx';
import TimelineRow from '../../components/trips/TimelineRow.jsx';
import { spacing } from '../../constants/theme.js';
import { MAX_STOP_COUNT } from '../../domain/trips/places.js';
import StopField from './StopField.jsx';
import StopMenu from './StopMenu.jsx';
import StopSuggestions from './StopSuggestions.jsx';
import { useActiveStopScroll } from './useActiveStopScroll.js';

const FIELD_MARKER_OFFSET = 12;

const StopList = ({ control, stopFields, recentPlaces, scrollViewRef }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fields, entries, activeIndex, setActiveIndex, setPlace, resolveStop, addStop } = stopFields;
  const [menuIndex, setMenuIndex] = useState(null);
  const date = useWatch({ control, name: 'date' });
  const { handleListLayout, handleRowLayout } = useActiveStopScroll({ control, activeIndex, scrollViewRef });

  const openPinPicker = (index) => {
    Keyboard.dismiss();
    const nearbyPlace = entries[index].place ?? entries[index - 1]?.place;
    navigation.navigate('PinPicker', { index, place: nearbyPlace, date });
  };
  const selectPlace = (index, place) => {
    Keyboard.dismiss();
    setPlace(index, place);
  };

  return (
    <View onLayout={handleListLayout}>
      <Row isSpread canWrap style={styles.header}>
        <AppText variant="label">{t('check.form.stops')}</AppText>
        <AppText variant="small">
          {t('check.form.stopCount', { current: fields.length, max: MAX_STOP_COUNT })}
        </AppText>
      </Row>
      {fields.map(({ id }, index) => {
        const hasSuggestions = index === activeIndex && Boolean(entries[index]) && !entries[index].place;
        return (
          <View key={id} onLayout={(event) => handleRowLayout(index, event)}>
            <TimelineRow
              number={index + 1}
              isFirst={index === 0}
              isLast={index === fields.length - 1}
              markerOffset={FIELD_MARKER_OFFSET}
              gap={spacing.sm}
            >
              <StopField
                control={control}
                index={index}
                onActivate={() => setActiveIndex(index)}
                onSubmit={() => resolveStop(index)}
                onOpenMenu={() => setMenuIndex(index)}
              />
            </TimelineRow>
            {hasSuggestions && (
              <StopSuggestions
                query={entries[index].text}
                recentPlaces={recentPlaces}
                onSelect={(place) => selectPlace(index, place)}
                onChooseOnMap={() => openPinPicker(index)}
                style={index === fields.length - 1 ? styles.lastSuggestions : styles.suggestions}
              />
            )}
          </View>
        );
      })}
      {fields.length < MAX_STOP_COUNT && (
        <Button
          variant="dashed"
          icon="add"
          title={t('check.form.addStop')}
          onPress={addStop}
          style={styles.addButton}
        />
      )}
      {menuIndex !== null && (
        <StopMenu
          index={menuIndex}
          stopFields={stopFields}
          onChooseOnMap={() => openPinPicker(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { marginBottom: 6 },
  suggestions: { marginBottom: spacing.md },
  lastSuggestions: { marginTop: spacing.sm },
  addButton: { marginTop: spacing.md },
});

export default StopList;
