import { useTranslation } from 'react-i18next';
import { useAccess } from '../../hooks/useAccess.js';
import FootNote from '../FootNote.jsx';

/** Takes the place of an edit button for a user who may not edit vehicles, and says why. */
const ReadOnlyNote = () => {
  const { t } = useTranslation();
  const { canEdit } = useAccess();
  return (
    <FootNote
      icon="lock-closed-outline"
      text={t(canEdit ? 'vehicles.managedByManager' : 'errors.contract_read_only')}
    />
  );
};

export default ReadOnlyNote;
