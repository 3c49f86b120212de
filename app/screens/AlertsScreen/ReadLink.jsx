import AppText from '../../components/AppText.jsx';
import Touchable from '../../components/Touchable.jsx';
import { palette } from '../../constants/theme.js';

const HIT_SLOP = 15;

/** A text button for a line that is lower than a touch target. */
const ReadLink = ({ title, ...touchableProps }) => (
  <Touchable hitSlop={HIT_SLOP} {...touchableProps}>
    <AppText variant="small" weight="semiBold" color={palette.accent}>
      {title}
    </AppText>
  </Touchable>
);

export default ReadLink;
