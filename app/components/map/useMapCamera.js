import { useState } from 'react';
import { constrainCamera, getFocusCamera, isOutsidePanBounds } from '../../domain/map/camera.js';

/**
 * Tracks where the map view is (`camera`) and where it was last told to go (`targetCamera`). The target
 * changes with the identity of `focus`, and when a pan leaves the area that has tiles.
 */
export const useMapCamera = ({ focus, size, padding }) => {
  const [targetCamera, setTargetCamera] = useState(() => getFocusCamera(focus, size, padding));
  const [camera, setCamera] = useState(targetCamera);
  const [appliedFocus, setAppliedFocus] = useState(focus);

  const moveToFocus = (nextFocus) => setTargetCamera(getFocusCamera(nextFocus, size, padding));

  if (focus !== appliedFocus) {
    setAppliedFocus(focus);
    moveToFocus(focus);
  }

  const handleCameraChange = (nextCamera) => {
    setCamera(nextCamera);
    if (isOutsidePanBounds(nextCamera)) setTargetCamera(constrainCamera(nextCamera));
  };

  return { camera, targetCamera, moveToFocus, handleCameraChange };
};
