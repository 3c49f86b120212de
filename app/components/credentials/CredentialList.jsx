import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../hooks/useAccess.js';
import { useCredentialDescriber } from '../../hooks/useCredentialDescriber.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePendingIds } from '../../hooks/usePendingIds.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';
import AppText from '../AppText.jsx';
import Button from '../Button.jsx';
import Column from '../Column.jsx';
import CredentialMark from '../CredentialMark.jsx';
import ListRow from '../ListRow.jsx';
import PendingMark from '../PendingMark.jsx';
import RowGroup from '../RowGroup.jsx';
import SectionLabel from '../SectionLabel.jsx';
import CredentialStateLabel from './CredentialStateLabel.jsx';

/** A vehicle's credentials. A user who may edit them can open each one and add another. */
const CredentialList = ({ vehicleId, variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEditVehicles } = useAccess();
  const { compareTexts } = useFormat();
  const describeCredential = useCredentialDescriber();
  const pendingIds = usePendingIds('credentials');
  const entries = useVerdictLookup()
    .getVehicleCredentials(vehicleId)
    .map((credential) => ({ credential, ...describeCredential(credential) }))
    .sort((first, second) => compareTexts(first.name, second.name));

  const openEditor = (credentialId) =>
    navigation.navigate('CredentialEdit', { vehicleIds: [vehicleId], credentialId });

  return (
    <Column>
      <SectionLabel title={t('credentials.title')} />
      {entries.length === 0 ? (
        <AppText variant="small">{t('credentials.none')}</AppText>
      ) : (
        <RowGroup variant={variant}>
          {entries.map(({ credential, name, country }) => (
            <ListRow
              key={credential.id}
              leading={<CredentialMark country={country} kind={credential.kind} size={40} />}
              title={name}
              subtitle={credential.label === name ? null : credential.label}
              // Without a label of its own, the row is read out with its validity.
              label={null}
              onPress={canEditVehicles ? () => openEditor(credential.id) : undefined}
            >
              <CredentialStateLabel credential={credential} />
              {pendingIds.has(credential.id) && <PendingMark />}
            </ListRow>
          ))}
        </RowGroup>
      )}
      {canEditVehicles && (
        <Button variant="dashed" icon="add" title={t('credentials.add')} onPress={() => openEditor()} />
      )}
    </Column>
  );
};

export default CredentialList;
