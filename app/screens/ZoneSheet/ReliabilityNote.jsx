import { useTranslation } from 'react-i18next';
import FootNote from '../../components/FootNote.jsx';

/** Repeats the caveats of `ZoneFacts` beside the verdict, where they are seen without scrolling to the end. */
const ReliabilityNote = ({ zone }) => {
  const { t } = useTranslation();
  const caveats = [
    !zone.verified_on && t('zone.unverified'),
    zone.is_outline_approximate && t('zone.approximate'),
  ].filter(Boolean);
  return caveats.length > 0 ? <FootNote icon="shield-outline" text={caveats.join(' · ')} /> : null;
};

export default ReliabilityNote;
