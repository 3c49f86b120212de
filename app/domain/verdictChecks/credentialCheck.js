import { isDateInRange } from '../dates.js';
import { compileVehicleFilters } from '../vehicleFilters.js';

/** Returns the schemes that `zone` accepts: those it lists or, if it lists none, its country's. */
export const getAcceptedSchemes = (zone, credentialSchemes) =>
  zone.credential_scheme_ids?.length
    ? zone.credential_scheme_ids.flatMap((id) => credentialSchemes.filter((scheme) => scheme.id === id))
    : credentialSchemes.filter(
        ({ country, kind }) => country === zone.country && kind === zone.required_credential,
      );

/** Returns a predicate for the credentials that `zone` accepts, whatever their validity dates. */
const createCredentialMatcher = (zone, credentialSchemes) => {
  // Null stands for a national credential without a scheme.
  const acceptedSchemeIds = zone.credential_scheme_ids?.length
    ? zone.credential_scheme_ids
    : [null, ...credentialSchemes.filter(({ country }) => country === zone.country).map(({ id }) => id)];

  return (credential) =>
    credential.kind === zone.required_credential &&
    (credential.zone_id
      ? credential.zone_id === zone.id
      : acceptedSchemeIds.includes(credential.scheme_id ?? null));
};

/** Returns a function that appends `credential_missing` to a verdict unless a credential matches on `date`. */
export const createCredentialCheck = ({ zone, credentialSchemes, date }) => {
  const matchVehicle = compileVehicleFilters(zone.credential_vehicle_filters);
  const isAccepted = createCredentialMatcher(zone, credentialSchemes);
  const isUsable = (credential) =>
    isAccepted(credential) && isDateInRange(date, credential.valid_from, credential.valid_to);
  const schemes = getAcceptedSchemes(zone, credentialSchemes);

  return (vehicle, { reasons }, credentials) => {
    if (matchVehicle(vehicle) === false || credentials.some(isUsable)) return;
    reasons.push({ code: 'credential_missing', kind: zone.required_credential, schemes });
  };
};
