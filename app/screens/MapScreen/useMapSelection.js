import { useState } from 'react';
import { expandBounds } from '../../domain/geometry/bounds.js';
import { getZoneBounds } from '../../domain/map/bounds.js';
import { EUROPE_FOCUS, MAX_ZOOM } from '../../domain/map/camera.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';
import { ZONE_TYPES } from './LayerChips.jsx';

const getPlaceFocus = ({ lat, lng, radius_m }) => ({ bounds: expandBounds([lng, lat, lng, lat], radius_m) });

/** What the Map screen has selected (a zone, a searched place, the layers) and the focus that follows it. */
export const useMapSelection = () => {
  const { getZone } = useVerdictLookup();
  const [focus, setFocus] = useState(EUROPE_FOCUS);
  const [zoneTypes, setZoneTypes] = useState(ZONE_TYPES);
  const [zoneId, setZoneId] = useState(null);
  const [pressedZoneIds, setPressedZoneIds] = useState(null);
  const [place, setPlace] = useState(undefined);
  const zone = useRecord('zones', zoneId);

  const selectZone = (nextZoneId) => {
    const nextZone = getZone(nextZoneId);
    setPressedZoneIds(null);
    if (!nextZone) return;
    setZoneId(nextZoneId);
    setFocus({ bounds: getZoneBounds(nextZone), maxZoom: MAX_ZOOM });
    if (!zoneTypes.includes(nextZone.type)) setZoneTypes([...zoneTypes, nextZone.type]);
  };

  const selectPlace = (nextPlace) => {
    if (nextPlace.precision === 'zone') {
      setPlace(undefined);
      selectZone(nextPlace.zone_ids[0]);
    } else {
      setZoneId(null);
      setPlace(nextPlace);
      setFocus(getPlaceFocus(nextPlace));
    }
  };

  const pressZones = (zones) => {
    if (zones.length === 1) selectZone(zones[0].id);
    else setPressedZoneIds(zones.map(({ id }) => id));
  };

  return {
    focus,
    setFocus,
    zoneTypes,
    setZoneTypes,
    zone,
    selectZone,
    closeZone: () => setZoneId(null),
    pressedZoneIds,
    pressZones,
    closeChooser: () => setPressedZoneIds(null),
    place,
    selectPlace,
    clearPlace: () => setPlace(undefined),
  };
};
