import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../constants/theme.js';
import Icon from './Icon.jsx';

const IconTile = ({ icon, tone = 'accent', size = 40, isRound = false, style }) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: isRound ? radii.pill : size * 0.32,
        backgroundColor: tones[tone].tint,
      },
      style,
    ]}
  >
    <Icon name={icon} size={Math.round(size * 0.52)} color={tones[tone].text} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
