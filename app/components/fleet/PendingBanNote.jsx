import { useTranslation } from 'react-i18next';
import { useDataStore } from '../../hooks/useDataStore.js';
import { useFormat } from '../../hooks/useFormat.js';
import FootNote from '../FootNote.jsx';

/** Qualifies a count of allowed vehicles for a day whose bans may not have been announced yet. */
const PendingBanNote = ({ access }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const lastSyncedAt = useDataStore((state) => state.lastSyncedAt);
  if (access.areNoticesKnown || access.counts.blocked > 0) return null;
  return (
    <FootNote
      icon="time-outline"
      text={t('verdict.warning.noticesNotKnown', { time: formatDateTime(lastSyncedAt) })}
    />
  );
};

export default PendingBanNote;
