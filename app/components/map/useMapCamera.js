import { useState } from 'react';
import {
  constrainCamera,
  getFocusCamera,
  isOutsidePanBounds,
  limitRuralZoom,
} from '../../domain/map/camera.js';

/**
 * Tracks where the map view is (`camera`) and where it was last told to go (`targetCamera`). The target
 * changes with the identity of `focus`, and when a gesture ends where the tiles have nothing to show.
 */
export const useMapCamera = ({ focus, size, padding, zoneIndex }) => {
  const getTargetCamera = (nextFocus) => {
    const camera = getFocusCamera(nextFocus, size, padding);
    const { zoom } = limitRuralZoom(camera, zoneIndex);
    return getFocusCamera({ ...nextFocus, zoom, maxZoom: zoom }, size, padding);
  };

  const [targetCamera, setTargetCamera] = useState(() => getTargetCamera(focus));
  const [camera, setCamera] = useState(targetCamera);
  const [appliedFocus, setAppliedFocus] = useState(focus);

  const moveToFocus = (nextFocus) => setTargetCamera(getTargetCamera(nextFocus));

  if (focus !== appliedFocus) {
    setAppliedFocus(focus);
    moveToFocus(focus);
  }

  const handleCameraChange = (nextCamera) => {
    setCamera(nextCamera);
    const limitedCamera = limitRuralZoom(nextCamera, zoneIndex);
    if (limitedCamera !== nextCamera || isOutsidePanBounds(nextCamera))
      setTargetCamera(constrainCamera(limitedCamera));
  };

  return { camera, targetCamera, moveToFocus, handleCameraChange };
};
