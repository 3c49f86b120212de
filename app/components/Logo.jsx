import { useTranslation } from 'react-i18next';
import { palette } from '../constants/theme.js';
import AppText from './AppText.jsx';
import LogoMark from './LogoMark.jsx';
import Row from './Row.jsx';

/** The mark and the wordmark, which is the same in every language. */
const Logo = ({ size = 26, isInverse = false, style }) => {
  const { t } = useTranslation();
  const textProps = {
    variant: 'title',
    allowFontScaling: false,
    style: { fontSize: size * 0.66, lineHeight: size },
  };
  return (
    <Row gap={size * 0.27} accessible role="img" aria-label={t('common.appName')} style={style}>
      <LogoMark size={size} isInverse={isInverse} />
      <AppText {...textProps} color={isInverse ? palette.textInverse : palette.text}>
        Zone
        <AppText {...textProps} color={isInverse ? palette.textInverse : palette.accent}>
          Ahead
        </AppText>
      </AppText>
    </Row>
  );
};

export default Logo;
