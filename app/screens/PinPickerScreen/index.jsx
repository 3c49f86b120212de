import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button.jsx';
import Column from '../../components/Column.jsx';
import IconButton from '../../components/IconButton.jsx';
import ListRow from '../../components/ListRow.jsx';
import MapPin from '../../components/map/MapPin.jsx';
import Screen from '../../components/Screen.jsx';
import ZoneMap from '../../components/ZoneMap.jsx';
import { palette, radii, spacing } from '../../constants/theme.js';
import { EUROPE_FOCUS, MAX_ZOOM, MIN_ZOOM } from '../../domain/map/camera.js';
import { createPinPlace } from '../../domain/trips/places.js';
import { useFormat } from '../../hooks/useFormat.js';

/** How exactly a thumb places the pin, in dp. The stop's radius is this distance on the ground. */
const PIN_RADIUS = 20;
const PLACE_ZOOM = 11;

/** Route params: the stop's `index` in the Check form, the `date` of the check and a `place` to start at. */
const PinPickerScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const [focus, setFocus] = useState(
    params.place ? { center: params.place, zoom: PLACE_ZOOM } : EUROPE_FOCUS,
  );
  const [camera, setCamera] = useState(null);

  const place = camera && createPinPlace(camera.center, Math.round(camera.metersPerPixel * PIN_RADIUS));
  const canZoomIn = camera?.zoom < MAX_ZOOM;
  const changeZoom = (step) => setFocus({ center: camera.center, zoom: camera.zoom + step });
  const confirmPlace = () =>
    navigation.popTo('Check', { pin: { index: params.index, place } }, { merge: true });

  const footer = (
    <>
      <ListRow
        icon="pin-outline"
        title={place?.address ?? t('common.loading')}
        subtitle={
          place &&
          t(canZoomIn ? 'check.pin.accuracy' : 'check.pin.exactAccuracy', {
            distance: formatDistance(place.radius_m),
          })
        }
        style={styles.summary}
      />
      <Button icon="checkmark" title={t('check.pin.confirm')} isDisabled={!place} onPress={confirmPlace} />
    </>
  );

  return (
    <Screen title={t('check.pin.title')} isWhite footer={footer}>
      <ZoneMap
        date={params.date}
        focus={focus}
        accessibilityLabel={t('check.pin.map')}
        onPress={(center) => camera && setFocus({ center, zoom: camera.zoom })}
        onCameraChange={setCamera}
      />
      <View style={styles.centerLayer}>
        <View style={styles.radius} />
        <MapPin />
      </View>
      <Column gap={spacing.sm} style={styles.zoomButtons}>
        <IconButton
          isFloating
          icon="add"
          label={t('check.pin.zoomIn')}
          isDisabled={!canZoomIn}
          onPress={() => changeZoom(1)}
        />
        <IconButton
          isFloating
          icon="remove"
          label={t('check.pin.zoomOut')}
          isDisabled={!(camera?.zoom > MIN_ZOOM)}
          onPress={() => changeZoom(-1)}
        />
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({
  centerLayer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  radius: {
    position: 'absolute',
    width: 2 * PIN_RADIUS,
    height: 2 * PIN_RADIUS,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
    opacity: 0.18,
  },
  zoomButtons: { position: 'absolute', right: spacing.lg, bottom: spacing.xxl },
  // A fixed height, because a change would resize the map and move the place under the pin.
  summary: { minHeight: 80, paddingVertical: 0 },
});

export default PinPickerScreen;
