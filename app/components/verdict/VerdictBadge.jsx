import { useTranslation } from 'react-i18next';
import { verdictStyles } from '../../constants/statusStyles.js';
import { getVerdictTitle } from '../../locales/verdictText.js';
import Badge from '../Badge.jsx';

/** `verdict` needs only its `status`. */
const VerdictBadge = ({ verdict, style }) => {
  const { t } = useTranslation();
  return <Badge text={getVerdictTitle(verdict, t)} {...verdictStyles[verdict.status]} style={style} />;
};

export default VerdictBadge;
