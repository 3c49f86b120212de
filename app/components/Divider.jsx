import { StyleSheet, View } from 'react-native';
import { palette } from '../constants/theme.js';

const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: palette.track },
});

export default Divider;
