import { StyleSheet, View } from 'react-native';
import { credentialColors, palette, radii } from '../constants/theme.js';
import AppText from './AppText.jsx';

/** One decorative mark per scheme: the issuing `country` in a disc, or in a square for a registration. */
const CredentialMark = ({ country, kind, size = 32, isFaded = false }) => {
  const borderRadius = kind === 'registration' ? size * 0.28 : radii.pill;
  const backgroundColor = credentialColors[country] ?? credentialColors.other;
  return (
    <View
      aria-hidden
      style={[
        styles.mark,
        isFaded && styles.faded,
        { width: size, height: size, borderRadius, backgroundColor },
      ]}
    >
      <View style={[styles.ring, { borderRadius: borderRadius - 2 }]}>
        <AppText variant="caption" weight="bold" color={palette.textInverse} allowFontScaling={false}>
          {country}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { padding: 2 },
  faded: { opacity: 0.4 },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.textInverse,
  },
});

export default CredentialMark;
