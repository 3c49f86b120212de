import { useTranslation } from 'react-i18next';
import { parsePlate } from '../../domain/vehicleFields.js';
import { isZeroEmission } from '../../domain/vehicleFilters.js';
import { MAX_WEIGHT_T, MIN_WEIGHT_T, parseWeight } from '../../domain/weight.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSettings } from '../../hooks/useSettings.js';

/** Returns react-hook-form's `rules` by field, with the domain's errors put into words. */
export const useFieldRules = (vehicleId) => {
  const { t } = useTranslation();
  const { formatWeight } = useFormat();
  const { settings } = useSettings();
  const vehicles = useRecords('vehicles');

  const validatePlate = (text) => {
    const { value: plate, error } = parsePlate(text);
    if (error) return t('vehicles.error.plateInvalid');
    const isTaken = vehicles.some((vehicle) => vehicle.plate === plate && vehicle.id !== vehicleId);
    return !isTaken || t('vehicles.error.plateTaken', { plate });
  };

  const validateWeight = (text) =>
    !parseWeight(text, settings.weight_unit).error ||
    t('vehicles.error.weight', { min: formatWeight(MIN_WEIGHT_T), max: formatWeight(MAX_WEIGHT_T) });

  return {
    plate: { required: t('vehicles.error.plateMissing'), validate: validatePlate },
    fuel: { required: t('vehicles.error.fuel') },
    euro_standard: {
      validate: (standard, values) =>
        standard !== null || isZeroEmission(values) || t('vehicles.error.euroStandard'),
    },
    gross_weight_t: { validate: validateWeight },
  };
};
