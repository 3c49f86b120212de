import * as Location from 'expo-location';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { EUROPE_FOCUS, isOutsidePanBounds } from '../../domain/map/camera.js';

const START_ZOOM = 7;
const LOCATE_ZOOM = 11;

const toPoint = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

/** Never asks for permission, so that the app starts without a prompt. */
const readKnownPoint = async () => {
  const { granted } = await Location.getForegroundPermissionsAsync();
  const position = granted && (await Location.getLastKnownPositionAsync());
  return position ? toPoint(position) : null;
};

/** Resolves with `{ point }`, or with `{ problem }`, the last segment of a message key. */
const requestPoint = async () => {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: 'denied' };
    const point = toPoint(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return isOutsidePanBounds({ center: point, zoom: LOCATE_ZOOM }) ? { problem: 'outside' } : { point };
  } catch {
    return { problem: 'unavailable' };
  }
};

/** Centres the map on the device: at the start if permission was given earlier, and on `locateDevice`. */
export const useDeviceLocation = (setFocus) => {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const [userLocation, setUserLocation] = useState(undefined);
  const [isLocating, setIsLocating] = useState(false);

  const startAtPoint = useEffectEvent((point) => {
    const startFocus = { center: point, zoom: START_ZOOM };
    if (!point || isOutsidePanBounds(startFocus)) return;
    setFocus((focus) => (focus === EUROPE_FOCUS ? startFocus : focus));
  });
  useEffect(() => {
    // Without a known position the map stays on Europe.
    readKnownPoint()
      .catch(() => null)
      .then((point) => startAtPoint(point));
  }, []);

  const locateDevice = async () => {
    setIsLocating(true);
    const { point, problem } = await requestPoint();
    setIsLocating(false);
    setUserLocation(point);
    setFocus(point ? { center: point, zoom: LOCATE_ZOOM } : { ...EUROPE_FOCUS });
    if (problem) showToast(t(`map.location.${problem}`), 'warning');
  };

  return { userLocation, isLocating, locateDevice };
};
