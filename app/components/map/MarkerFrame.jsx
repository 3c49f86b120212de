import { StyleSheet, View } from 'react-native';

/**
 * Centres a marker's content in a frame of known size, from which a map view computes its anchor. The native
 * marker takes its size from its first child, so React Native must not flatten the frame away.
 */
const MarkerFrame = ({ size, children }) => (
  <View collapsable={false} style={[styles.frame, size]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});

export default MarkerFrame;
