import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import ZoneMap from '../../components/ZoneMap.jsx';
import { spacing } from '../../constants/theme.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useDataStore } from '../../hooks/useDataStore.js';
import { useShownDay } from '../../hooks/useShownDay.js';
import ZoneSheet from '../ZoneSheet/index.jsx';
import BottomControls from './BottomControls.jsx';
import BottomPanel from './BottomPanel.jsx';
import CacheStatus from './CacheStatus.jsx';
import LegendSheet from './LegendSheet.jsx';
import MapSearch from './MapSearch.jsx';
import TopControls from './TopControls.jsx';
import { useDeviceLocation } from './useDeviceLocation.js';
import { useMapLayout } from './useMapLayout.js';
import { useMapSelection } from './useMapSelection.js';
import ZoneChooser from './ZoneChooser.jsx';

const MapScreen = () => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isCacheComplete = useDataStore((state) => state.isCacheComplete);
  const [date, setDate] = useShownDay();
  const [isSearching, setIsSearching] = useState(false);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const selection = useMapSelection();
  const { zone, place, zoneTypes, setZoneTypes, selectZone, pressedZoneIds } = selection;
  const location = useDeviceLocation(selection.setFocus);
  const layout = useMapLayout({ hasZoneSheet: Boolean(zone) });

  const closeSearch = () => {
    Keyboard.dismiss();
    setIsSearching(false);
  };
  const dismissTopmost = () => {
    if (isSearching) closeSearch();
    else if (zone) selection.closeZone();
    else selection.clearPlace();
  };
  useBackButton(dismissTopmost, isFocused && Boolean(isSearching || zone || place));

  // While the suggestions are open, a press on the map only closes them.
  const handleZonesPress = (zones) => {
    closeSearch();
    if (!isSearching) selection.pressZones(zones);
  };
  const handleEmptyPress = () => {
    closeSearch();
    selection.closeZone();
  };

  const openOverlappingZone = (zoneId, sheetDate) => {
    setDate(sheetDate);
    selectZone(zoneId);
  };

  const hasControls = isCacheComplete && !isSearching && !zone;
  const openLegend = () => setIsLegendOpen(true);

  return (
    <View style={styles.screen}>
      <ZoneMap
        accessibilityLabel={t('map.mapLabel')}
        date={date}
        zoneTypes={zoneTypes}
        selectedZoneId={zone?.id}
        pin={place}
        userLocation={location.userLocation}
        focus={selection.focus}
        padding={layout.mapPadding}
        onZonesPress={handleZonesPress}
        onPress={handleEmptyPress}
      />
      <KeyboardAvoidingView behavior="padding" enabled={isSearching} style={styles.overlay}>
        <View
          style={[styles.top, { paddingTop: layout.searchBarTop }, layout.isSearchBarHidden && styles.hidden]}
        >
          <MapSearch
            height={layout.searchBarHeight}
            isSearching={isSearching}
            onSearchingChange={setIsSearching}
            onSelect={selection.selectPlace}
            onClear={selection.clearPlace}
          />
          {hasControls && (
            <TopControls
              date={date}
              onDateChange={setDate}
              zoneTypes={zoneTypes}
              onZoneTypesChange={setZoneTypes}
              onOpenLegend={openLegend}
            />
          )}
        </View>
        {hasControls && (
          <BottomControls
            date={date}
            place={place}
            location={location}
            onClearPlace={selection.clearPlace}
            onSelectZone={selectZone}
            onOpenLegend={openLegend}
          />
        )}
        {!isCacheComplete && (
          <BottomPanel>
            <CacheStatus />
          </BottomPanel>
        )}
      </KeyboardAvoidingView>
      {zone && !isSearching && (
        <ZoneSheet
          zoneId={zone.id}
          initialDate={date}
          onClose={selection.closeZone}
          onOpenZone={openOverlappingZone}
        />
      )}
      {pressedZoneIds && (
        <ZoneChooser
          title={t('map.chooser.title', { count: pressedZoneIds.length })}
          message={t('map.chooser.message')}
          zoneIds={pressedZoneIds}
          date={date}
          onSelect={selectZone}
          onClose={selection.closeChooser}
        />
      )}
      {isLegendOpen && (
        <LegendSheet
          zoneTypes={zoneTypes}
          onZoneTypesChange={setZoneTypes}
          onClose={() => setIsLegendOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { display: 'none' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  top: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
});

export default MapScreen;
