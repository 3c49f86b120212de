import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Row from './Row.jsx';

const SectionLabel = ({ title, accessory, style }) => (
  <Row isSpread style={[styles.row, style]}>
    <AppText variant="section" role="heading" style={styles.title}>
      {title}
    </AppText>
    {accessory}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingHorizontal: 2 },
  title: { flexShrink: 1 },
});

export default SectionLabel;
