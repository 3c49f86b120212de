import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { isCredentialHeld, isExpiryLikelyMissing } from '../../domain/credentialRecords.js';
import { useEditRunner } from '../../hooks/useEditRunner.js';
import { useEdits } from '../../hooks/useEdits.js';
import { useRecordDeletion } from '../../hooks/useRecordDeletion.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';

/** Saving and deleting. Each action resolves to whether it was done, and shows its own toast. */
export const useCredentialActions = () => {
  const { t } = useTranslation();
  const { saveRecord, saveRecords, createId } = useEdits();
  const { getVehicleCredentials } = useVerdictLookup();
  const { askConfirmation } = useFeedback();
  const confirmAndDelete = useRecordDeletion('credentials');
  const runEdit = useEditRunner();

  const updateCredential = (credential) =>
    runEdit(() => saveRecord('credentials', credential), t('credentials.saved'));

  // A forgotten expiry date would keep the verdict at "Allowed" after the credential has lapsed.
  const confirmNoExpiry = () =>
    askConfirmation({
      icon: 'calendar-outline',
      title: t('credentials.noExpiry.title'),
      message: t('credentials.noExpiry.message'),
      confirmTitle: t('credentials.state.noExpiry'),
      cancelTitle: t('credentials.noExpiry.addDate'),
    });

  /** A vehicle that already holds the credential for the whole period gets no duplicate. */
  const addCredential = async (fields, vehicles) => {
    const needsConfirmation = vehicles.some(({ id }) =>
      isExpiryLikelyMissing(getVehicleCredentials(id), fields),
    );
    if (needsConfirmation && !(await confirmNoExpiry())) return false;

    const records = vehicles
      .filter(({ id }) => !isCredentialHeld(getVehicleCredentials(id), fields))
      .map(({ id }) => ({ ...fields, id: createId(), vehicle_id: id }));
    const message =
      records.length > 0 ? t('credentials.added', { count: records.length }) : t('credentials.alreadyHeld');
    return runEdit(() => saveRecords('credentials', records), message);
  };

  const deleteCredential = (credentialId) =>
    confirmAndDelete(credentialId, {
      title: t('credentials.delete.title'),
      message: t('credentials.delete.message'),
      successMessage: t('credentials.delete.done'),
    });

  return { updateCredential, addCredential, deleteCredential };
};
