import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import AccentGradient from '../../components/AccentGradient.jsx';
import { palette } from '../../constants/theme.js';

const WIDTH = 390;
const HEIGHT = 380;
// An invented city: a river, radial roads, a ring road and two nested zones.
const RIVER_PATH = 'M150-10C190 50 236 40 262 92S330 128 338 176 372 250 400 262';
const ROAD_PATH = [
  'M312 122C250 128 210 96 150 108S40 170-10 150',
  'M312 122C290 70 300 40 270-10',
  'M312 122C340 90 350 60 400 40',
  'M312 122C350 134 370 128 400 146',
  'M312 122C322 190 290 230 310 290S330 350 322 390',
  'M312 122C262 170 232 200 196 262S120 320 84 390',
  'M70-10C84 50 120 70 150 108S170 220 196 262 290 300 400 318',
  'M-10 60C30 70 50 40 78 24M-10 290C60 270 110 290 196 262',
].join('');
const OUTER_ZONE_PATH =
  'M262 80l22-14 20 4 18-9 24 13 8 17 17 9-2 24 8 17-15 19-19 3-11 17-26 2-15-13-23-3-6-22-13-15 9-20Z';
const INNER_ZONE_PATH = 'M291 104l19-9 21 7 8 19-9 20-22 6-19-12-3-17Z';

const Backdrop = () => (
  <AccentGradient aria-hidden style={StyleSheet.absoluteFill}>
    <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={styles.drawing}>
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

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});

export default Backdrop;
