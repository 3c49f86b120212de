import { useTranslation } from 'react-i18next';
import { useCredentialDescriber } from '../../hooks/useCredentialDescriber.js';
import { useDataStore } from '../../hooks/useDataStore.js';
import { useFormat } from '../../hooks/useFormat.js';
import { UNREADABLE_EDIT } from '../../sync/queueStorage.js';

const collectionIcons = {
  vehicles: 'truck',
  credentials: 'ribbon-outline',
  trips: 'trail-sign-outline',
  watched_zones: 'notifications-outline',
  alert_reads: 'mail-open-outline',
  settings: 'settings-outline',
};

/** Returns a function from a refused edit to the `{ icon, title, subtitle }` by which the user recognises it. */
export const useEditDescriber = () => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const describeCredential = useCredentialDescriber();
  const { zones, notices, vehicles } = useDataStore((state) => state.recordsById);
  const refusedEdits = useDataStore((state) => state.refusedEdits);

  const getPlate = (vehicleId) =>
    (vehicles.get(vehicleId) ?? refusedEdits.find(({ record }) => record.id === vehicleId)?.record)?.plate;

  const nameGetters = {
    vehicles: (vehicle) => vehicle.plate,
    credentials: (credential) =>
      [describeCredential(credential).name, getPlate(credential.vehicle_id)].filter(Boolean).join(' · '),
    trips: (trip) => trip.name,
    watched_zones: ({ id }) => zones.get(id)?.name,
    alert_reads: ({ id }) => zones.get(notices.get(id)?.zone_id)?.name,
  };

  return ({ collection, action, record, error }) => {
    if (error.code === UNREADABLE_EDIT)
      return { icon: 'help-circle-outline', title: t('notSaved.unreadable') };
    const change =
      action === 'delete' ? t(`notSaved.deletion.${collection}`) : t(`notSaved.change.${collection}`);
    const name = nameGetters[collection]?.(record);
    const time = formatDateTime(record.updated_at);
    return {
      icon: collectionIcons[collection],
      title: name ?? change,
      subtitle: name ? `${change} · ${time}` : time,
    };
  };
};
