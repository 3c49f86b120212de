import { StyleSheet, Switch, View } from 'react-native';
import { palette } from '../constants/theme.js';
import ListRow from './ListRow.jsx';

const trackColor = { false: palette.borderStrong, true: palette.accent };

/**
 * The whole row is the control, and the native switch only draws `value`. Its own target is under 48 dp,
 * and after a touch it would jump back until the new value has been stored.
 */
const SwitchRow = ({ value, onChange, ...rowProps }) => (
  <ListRow
    role="switch"
    aria-checked={value}
    trailingIcon={null}
    onPress={() => onChange(!value)}
    accessory={
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} trackColor={trackColor} thumbColor={palette.surface} focusable={false} />
      </View>
    }
    {...rowProps}
  />
);

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

export default SwitchRow;
