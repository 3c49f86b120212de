import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Touchable from '../../components/Touchable.jsx';
import { MIN_TOUCH_TARGET, palette, spacing } from '../../constants/theme.js';

/** A text button without padding, to align with the text around it. */
const ReadLink = ({ title, ...touchableProps }) => (
  <Touchable style={styles.link} {...touchableProps}>
    <AppText variant="small" weight="semiBold" color={palette.accent} align="right">
      {title}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_TARGET, flexShrink: 1, justifyContent: 'center', marginVertical: -spacing.sm },
});

export default ReadLink;
