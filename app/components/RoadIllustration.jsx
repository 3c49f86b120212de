import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { palette, tones } from '../constants/theme.js';
import Icon from './Icon.jsx';

const WIDTH = 200;
const HEIGHT = 140;
const SIGN = { x: 166, y: 42, radius: 21 };
const SIGN_ICON_SIZE = 22;
const WHEEL_POSITIONS = [44, 68, 122];

/** A truck in front of a road sign that shows `icon`. */
const RoadIllustration = ({ icon, tone = 'accent', scale = 1 }) => (
  <View aria-hidden>
    <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Circle cx={96} cy={66} r={64} fill={palette.accentSoft} opacity={0.3} />
      <Path
        d="M46 60V34h18v26M68 60V18h22v42M94 60V30h20v30M118 100V46h18v54"
        fill={palette.accentSoft}
        opacity={0.6}
      />
      <Path
        d={`M8 120h184M40 132h22M78 132h34M128 132h18M${SIGN.x} 62v58`}
        stroke={palette.accentSoft}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect
        x={24}
        y={56}
        width={76}
        height={48}
        rx={7}
        fill={palette.surface}
        stroke={palette.accent}
        strokeWidth={3}
      />
      <Path d="M38 74h34M38 86h48" stroke={palette.accentSoft} strokeWidth={4} strokeLinecap="round" />
      <Path
        d="M105 70a5 5 0 0 1 5-5h14a7 7 0 0 1 6 3.4l11 18.6v17a4 4 0 0 1-4 4h-32Z"
        fill={palette.accentLight}
      />
      <Path d="M112 72h11l9 15h-20Z" fill={palette.accentTint} />
      {WHEEL_POSITIONS.map((centerX) => (
        <G key={centerX}>
          <Circle cx={centerX} cy={108} r={10.5} fill={palette.text} />
          <Circle cx={centerX} cy={108} r={3.5} fill={palette.surface} />
        </G>
      ))}
      <Circle
        cx={SIGN.x}
        cy={SIGN.y}
        r={SIGN.radius}
        fill={palette.surface}
        stroke={tones[tone].text}
        strokeWidth={4}
      />
    </Svg>
    <Icon
      name={icon}
      size={SIGN_ICON_SIZE * scale}
      color={tones[tone].text}
      style={[
        styles.signIcon,
        {
          left: (SIGN.x - SIGN.radius) * scale,
          top: (SIGN.y - SIGN.radius) * scale,
          width: SIGN.radius * 2 * scale,
        },
      ]}
    />
  </View>
);

const styles = StyleSheet.create({
  signIcon: { position: 'absolute', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
});

export default RoadIllustration;
