import { Router } from 'express';
import { COLLECTIONS } from '../sync/collections.js';
import { createEditHandler, upsertRow } from '../sync/edits.js';
import { findVehicle } from '../vehicles/findVehicle.js';
import { pickSettings } from './pickSettings.js';

async function saveSettings(edit) {
  const settings = pickSettings(edit.body);
  if (settings.selected_vehicle_id) {
    const vehicle = await findVehicle(edit, settings.selected_vehicle_id);
    if (!vehicle || vehicle.deleted_at) settings.selected_vehicle_id = null;
  }
  await upsertRow(edit, settings);
}

/** `PUT /me/settings`. It needs no contract, so that anyone can switch the mail off. */
export function createSettingsRouter(context) {
  const handler = createEditHandler(context, { collection: COLLECTIONS.settings, write: saveSettings });
  return Router().put('/me/settings', handler);
}
