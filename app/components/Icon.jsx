import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { palette } from '../constants/theme.js';
import { vehicleGlyphs } from '../constants/vehicleGlyphs.js';

const VehicleGlyph = ({ glyph, size, color }) => (
  <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" stroke={color} strokeWidth={1.5}>
    <Path d={glyph.path} strokeLinecap="round" strokeLinejoin="round" />
    {glyph.wheels.map((centerX) => (
      <Circle key={centerX} cx={centerX} cy={16.8} r={2.1} />
    ))}
  </Svg>
);

/** A decorative icon: an Ionicons name or a key of `vehicleGlyphs`. Screen readers skip it. */
const Icon = ({ name, size = 22, color = palette.textSecondary, style }) => (
  <View aria-hidden style={style}>
    {vehicleGlyphs[name] ? (
      <VehicleGlyph glyph={vehicleGlyphs[name]} size={size} color={color} />
    ) : (
      <Ionicons name={name} size={size} color={color} />
    )}
  </View>
);

export default Icon;
