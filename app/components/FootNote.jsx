import { StyleSheet } from 'react-native';
import { palette, spacing } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';

const FootNote = ({ text, icon = 'information-circle-outline', style }) => (
  <Row gap={spacing.sm} align="flex-start" style={style}>
    <Icon name={icon} size={16} color={palette.textMuted} />
    <AppText variant="caption" style={styles.text}>
      {text}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  text: { flex: 1 },
});

export default FootNote;
