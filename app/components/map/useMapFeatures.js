import { useMemo } from 'react';
import { getMapFeatures } from '../../domain/map/mapFeatures.js';
import { createPath } from '../../domain/map/path.js';
import { useFormat } from '../../hooks/useFormat.js';
import { labelSource } from './bundledLabels.js';

/** The shapes, markers and labels for `camera`. */
export const useMapFeatures = ({ scene, camera, size, linePoints, stops, pin, userLocation }) => {
  const { formatCountry } = useFormat();
  const linePath = useMemo(() => (linePoints?.length > 1 ? createPath(linePoints) : undefined), [linePoints]);
  return useMemo(() => {
    const markedPoints = [...stops, pin, userLocation].filter(Boolean);
    return getMapFeatures({
      scene,
      labelSource,
      camera,
      size,
      linePath,
      markedPoints,
      getCountryName: formatCountry,
    });
  }, [scene, camera, size, linePath, stops, pin, userLocation, formatCountry]);
};
