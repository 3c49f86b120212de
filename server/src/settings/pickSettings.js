import { IANAZone } from 'luxon';
import { createFieldError } from '../http/HttpError.js';

const SETTING_NAMES = [
  'alert_time',
  'time_zone',
  'language',
  'follows_device_language',
  'email_alerts_enabled',
  'notifications_enabled',
  'selected_vehicle_id',
  'weight_unit',
  'distance_unit',
];

/** Returns the settings that a request `body` holds, after checking its time zone. */
export function pickSettings(body) {
  if (body.time_zone && !IANAZone.isValidZone(body.time_zone)) {
    throw createFieldError('time_zone', 'must be an IANA time zone name, such as Europe/Berlin');
  }
  const presentNames = SETTING_NAMES.filter((name) => body[name] !== undefined);
  return Object.fromEntries(presentNames.map((name) => [name, body[name]]));
}
