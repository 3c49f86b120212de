import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import MissingRecordScreen from '../../components/MissingRecordScreen.jsx';
import { toCredentialType } from '../../domain/credentialRecords.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useSortedVehicles } from '../../hooks/useSortedVehicles.js';
import CredentialForm from './CredentialForm.jsx';

/**
 * Edits `credentialId`, or adds one credential to each of `vehicleIds`, starting from `schemeId` or
 * `zoneId`. `draft` is the record of a refused edit.
 */
const CredentialEditScreen = ({ route }) => {
  const { t } = useTranslation();
  const { vehicleIds, credentialId, schemeId, zoneId, draft } = route.params;
  const storedCredential = useRecord('credentials', draft?.id ?? credentialId);
  const scheme = useRecord('credential_schemes', schemeId);
  const zone = useRecord('zones', zoneId);
  const fleet = useSortedVehicles();
  const [credential] = useState(draft ?? storedCredential);
  const vehicles = useMemo(() => {
    const ids = new Set(vehicleIds);
    return fleet.filter(({ id }) => ids.has(id));
  }, [fleet, vehicleIds]);

  if (vehicles.length === 0 || (credentialId && !credential))
    return <MissingRecordScreen title={t('credentials.title')} />;
  return (
    <CredentialForm
      vehicles={vehicles}
      credential={credential}
      initialType={credential ?? toCredentialType({ scheme, zone })}
      isStored={Boolean(storedCredential)}
    />
  );
};

export default CredentialEditScreen;
