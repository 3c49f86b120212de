import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import AccentGradient from '../../components/AccentGradient.jsx';
import { palette } from '../../constants/theme.js';

const WIDTH = 390;
const HEIGHT = 380;
// An invented city: a river, radial roads and two nested zones.
const RIVER_PATH = 'M170-10C210 40 256 24 282 66S348 96 352 146 376 230 400 244';
const ROAD_PATH = [
  'M330 90C268 98 220 86 150 108S40 170-10 150',
  'M330 90C310 50 316 26 292-10',
  'M330 90C352 66 364 44 400 28',
  'M330 90C360 104 378 98 400 116',
  'M330 90C340 170 298 226 316 290S334 350 326 390',
  'M330 90C276 146 232 200 196 262S120 320 84 390',
  'M70-10C84 50 120 70 150 108S170 220 196 262 290 300 400 318',
  'M-10 60C30 70 50 40 78 24M-10 290C60 270 110 290 196 262',
].join('');
const OUTER_ZONE_PATH =
  'M262 78l14-5 5-17 21-3 9-11 27 2 8 9 24-5 26 12v72l-22 2-9 16-24-4-11 5-13-15-19-3-2-15-17-9 3-17Z';
const INNER_ZONE_PATH = 'M304 84l12-13 24-2 7 9 15 5-3 21-17 10-15-6-17-3Z';

const Backdrop = () => {
  const { width } = useWindowDimensions();
  return (
    <AccentGradient aria-hidden style={StyleSheet.absoluteFill}>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width={width} height={(width * HEIGHT) / WIDTH}>
        <G fill="none" stroke={palette.textInverse} strokeLinecap="round" strokeLinejoin="round">
          <Path d={RIVER_PATH} strokeWidth={9} strokeOpacity={0.06} />
          <Path d={ROAD_PATH} strokeWidth={1.5} strokeOpacity={0.13} />
          <G fill={palette.textInverse} fillOpacity={0.12} strokeWidth={1.5} strokeOpacity={0.5}>
            <Path d={OUTER_ZONE_PATH} strokeDasharray="5 5" />
            <Path d={INNER_ZONE_PATH} />
          </G>
        </G>
      </Svg>
    </AccentGradient>
  );
};

export default Backdrop;
