import { useTranslation } from 'react-i18next';

import { usePlaceFinders } from '../../hooks/usePlaceFinders.js';
import { createStopEntry, isEntryUnresolved } from './formValues.js';

/**
 * Returns `resolveStop(index)`, for text that was typed without choosing a suggestion. It takes the best
 * match or shows an error at the field, and resolves with whether the stop is now blank or a place.
 */
export const useStopResolver = ({ getValues, setValue, setError }) => {
  const { t } = useTranslation();
  const { findLocalPlaces, geocodePlaces } = usePlaceFinders();

  const findBestPlace = async (text) => {
    const [localPlace] = findLocalPlaces(text);
    if (localPlace?.precision === 'coordinates') return { place: localPlace };
    try {
      const [geocodedPlace] = await geocodePlaces(text);
      return { place: geocodedPlace ?? localPlace, message: t('check.form.stopNotFound') };
    } catch {
      // A zone of a similar name may be in another town, so offline the user has to choose it.
      return { message: t('check.form.stopNeedsConnection') };
    }
  };

  return async (index) => {
    const name = `stops.${index}.entry`;
    const entry = getValues(name);
    if (!isEntryUnresolved(entry)) return true;
    const { text } = entry;
    const { place, message } = await findBestPlace(text);
    const currentEntry = getValues(name);
    // The user may have edited or moved the stop during the request.
    if (currentEntry?.text !== text || currentEntry.place) return false;
    if (place) setValue(name, createStopEntry(place), { shouldDirty: true, shouldValidate: true });
    else setError(name, { message });
    return Boolean(place);
  };
};
