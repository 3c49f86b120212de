import { createVerdictLookup, getNoticesKnownThrough } from '../domain/verdictLookup.js';
import { createZoneIndex } from '../domain/zoneIndex.js';

/** Shown until the user's settings have been synced. They are never written to the server. */
export const DEFAULT_SETTINGS = {
  id: null,
  alert_time: '18:00',
  time_zone: 'UTC',
  language: 'en',
  follows_device_language: true,
  email_alerts_enabled: true,
  notifications_enabled: true,
  selected_vehicle_id: null,
  weight_unit: 't',
  distance_unit: 'km',
};

/** @returns {import('../api/schema.d.ts').components['schemas']['Settings']} */
export const selectSettings = ({ records }) => records.settings[0] ?? DEFAULT_SETTINGS;

/** Creates a selector that calls `compute` again only when one of its named inputs changes. */
const createMemoizedSelector = (selectInputs, compute) => {
  let last = null;
  return (state) => {
    const inputs = selectInputs(state);
    if (!last || Object.keys(inputs).some((name) => inputs[name] !== last.inputs[name])) {
      last = { inputs, result: compute(inputs) };
    }
    return last.result;
  };
};

/** Creates the selectors of the data store whose results all callers share. */
export const createSelectors = () => ({
  selectZoneIndex: createMemoizedSelector(
    ({ records }) => ({ zones: records.zones }),
    ({ zones }) => createZoneIndex(zones),
  ),
  selectVerdictLookup: createMemoizedSelector(
    ({ records, lastSyncedAt }) => ({
      zones: records.zones,
      rules: records.rules,
      exemptions: records.exemptions,
      notices: records.notices,
      credentialSchemes: records.credential_schemes,
      credentials: records.credentials,
      noticesKnownThrough: getNoticesKnownThrough(lastSyncedAt),
    }),
    createVerdictLookup,
  ),
});
