import labelCells from '../../../assets/mapLabels.json';
import { expandBounds } from '../../domain/geometry/bounds.js';
import { getZoneBounds } from '../../domain/map/bounds.js';
import { createLabelSource } from '../../domain/map/labelCells.js';

const CITY_KINDS = ['metropolis', 'city'];
const CITY_LEVEL = 9;
const CITY_MARGIN_M = 2000;

export const labelSource = createLabelSource(labelCells);

/** The zone's name and the local names of the cities at it, so that "München" finds the Munich zone offline. */
export const getZoneSearchText = (zone) => {
  const labels = labelSource.findLabels(CITY_LEVEL, expandBounds(getZoneBounds(zone), CITY_MARGIN_M));
  const cityNames = labels.filter(({ kind }) => CITY_KINDS.includes(kind)).map(({ text }) => text);
  return [zone.name, zone.slug, ...cityNames].join(' ');
};
