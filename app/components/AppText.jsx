import { StyleSheet, Text } from 'react-native';
import { fontFamilies, palette, typography } from '../constants/theme.js';

/** Text in one of the theme's `typography` variants. `weight` is a key of `fontFamilies`. */
const AppText = ({ variant = 'body', weight, color, align, style, ...textProps }) => (
  <Text
    maxFontSizeMultiplier={2}
    {...textProps}
    style={[
      styles.text,
      typography[variant],
      weight && { fontFamily: fontFamilies[weight] },
      color && { color },
      align && { textAlign: align },
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  text: { color: palette.text, includeFontPadding: false },
});

export default AppText;
