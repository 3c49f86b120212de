import { useTranslation } from 'react-i18next';
import FootNote from './FootNote.jsx';

/** Required on every screen that shows a rule, a notice or a verdict. */
const Disclaimer = ({ style }) => {
  const { t } = useTranslation();
  return <FootNote text={t('common.disclaimer')} style={style} />;
};

export default Disclaimer;
