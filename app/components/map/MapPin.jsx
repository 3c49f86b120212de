import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { palette } from '../../constants/theme.js';

export const MAP_PIN_SIZE = { width: 36, height: 92 };

/** A pin whose tip is at the centre of its frame, so that centring the frame on a point marks the point. */
const MapPin = () => (
  <Svg {...MAP_PIN_SIZE} testID="map-pin" viewBox="0 0 36 92" pointerEvents="none">
    <Ellipse cx={18} cy={46} rx={6} ry={2.5} fill={palette.text} opacity={0.25} />
    <Path
      d="M18 46C14 37 2 29 2 18a16 16 0 0 1 32 0c0 11-12 19-16 28Z"
      fill={palette.accent}
      stroke={palette.surface}
      strokeWidth={2}
      strokeLinejoin="round"
    />
    <Circle cx={18} cy={18} r={5.5} fill={palette.surface} />
  </Svg>
);

export default MapPin;
