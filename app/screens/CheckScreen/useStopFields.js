import { useEffect, useEffectEvent, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { toPoint } from '../../domain/geometry/distance.js';
import { createCoordinatePlace } from '../../domain/trips/places.js';
import { createStopEntry, isEntryBlank } from './formValues.js';
import { useStopResolver } from './useStopResolver.js';

/**
 * The form's stop fields and the operations on them. The active field is the one that shows suggestions.
 * @param {{ index: number, place: object }} [pin] The pin picker's latest result.
 */
export const useStopFields = (form, pin) => {
  const { control, getValues, setValue } = form;
  const { fields, append, remove, move, replace } = useFieldArray({ control, name: 'stops' });
  const entries = useWatch({ control, name: 'stops' }).map(({ entry }) => entry);
  const resolveStop = useStopResolver(form);
  const [activeIndex, setActiveIndex] = useState(0);

  const setPlace = (index, place) =>
    setValue(`stops.${index}.entry`, createStopEntry(place), { shouldDirty: true, shouldValidate: true });
  const applyPin = useEffectEvent(({ index, place }) => setPlace(index, place));
  useEffect(() => {
    if (pin) applyPin(pin);
  }, [pin]);

  return {
    fields,
    entries,
    activeIndex,
    setActiveIndex,
    setPlace,
    resolveStop,
    addStop: () => {
      append({ entry: createStopEntry() }, { focusName: `stops.${fields.length}.entry` });
      setActiveIndex(fields.length);
    },
    removeStop: (index) => {
      remove(index);
      setActiveIndex(null);
    },
    moveStop: (index, newIndex) => {
      move(index, newIndex);
      setActiveIndex(null);
    },
    /** Resolves with whether every stop is blank or a place. The first one that is not becomes active. */
    resolveStops: async () => {
      const failedIndex = (await Promise.all(fields.map((_, index) => resolveStop(index)))).indexOf(false);
      setActiveIndex(failedIndex);
      return failedIndex === -1;
    },
    /** Makes the ends of `route` the stops of a form that has none. */
    fillFromRoute: ({ points }) => {
      if (!getValues('stops').every(({ entry }) => isEntryBlank(entry))) return;
      replace(
        [points[0], points.at(-1)].map((position) => ({
          entry: createStopEntry(createCoordinatePlace(toPoint(position))),
        })),
      );
      form.clearErrors('stops');
    },
  };
};
