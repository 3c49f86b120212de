import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../constants/theme.js';
import AccentGradient from './AccentGradient.jsx';

const ARCH_PATH = 'M15.2 37A18.5 18.5 0 1 1 48.8 37';
const ROAD_PATH =
  'M29.2 25h5.6q1.3 0 1.9 1.2L49.5 51.1q1.4 2.9-1.8 2.9H34.6l-.5-7.5h-4.2l-.5 7.5H16.3q-3.2 0-1.8-2.9L27.3 26.2q.6-1.2 1.9-1.2ZM30.6 37l-.4 6h3.6l-.4-6ZM31.1 29.5l-.3 4.3h2.4l-.3-4.3Z';

/** The app's mark. `isInverse` draws it blue on white, for use on the accent gradient. */
const LogoMark = ({ size, isInverse = false }) => {
  const Surface = isInverse ? View : AccentGradient;
  const color = isInverse ? palette.accent : palette.textInverse;
  return (
    <Surface
      aria-hidden
      style={[isInverse && styles.inverse, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={ARCH_PATH} fill="none" stroke={color} strokeWidth={4.5} strokeLinecap="round" />
        <Path d={ROAD_PATH} fill={color} fillRule="evenodd" />
      </Svg>
    </Surface>
  );
};

const styles = StyleSheet.create({
  inverse: { backgroundColor: palette.surface },
});

export default LogoMark;
