import { useTranslation } from 'react-i18next';
import FootNote from './FootNote.jsx';

/** Marks a record whose edit is still in the queue. */
const PendingMark = ({ style }) => {
  const { t } = useTranslation();
  return <FootNote icon="cloud-upload-outline" text={t('common.pending')} style={style} />;
};

export default PendingMark;
