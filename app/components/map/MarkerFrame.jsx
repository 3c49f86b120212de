import { StyleSheet, View } from 'react-native';

/** Centres a marker's content in a frame of known size, from which a map view computes its anchor. */
const MarkerFrame = ({ size, children }) => <View style={[styles.frame, size]}>{children}</View>;

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});

export default MarkerFrame;
