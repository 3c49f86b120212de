import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../../constants/theme.js';
import AppText from '../AppText.jsx';
import Column from '../Column.jsx';
import Icon from '../Icon.jsx';
import Row from '../Row.jsx';

const MARKER_SIZE = 28;

/**
 * One step of a trip: a marker with a stop's `number` or an `icon`, joined by a line to its neighbours.
 * `markerOffset` lowers the marker to the middle of a tall first line.
 */
const TimelineRow = ({
  number,
  icon,
  isFirst = false,
  isLast = false,
  markerOffset = 0,
  gap = spacing.lg,
  children,
}) => (
  <Row gap={10} align="stretch">
    <View aria-hidden style={styles.rail}>
      <View style={[!isFirst && styles.line, { height: markerOffset }]} />
      <View style={[styles.marker, Boolean(icon) && styles.iconMarker]}>
        {icon ? (
          <Icon name={icon} size={15} color={palette.accent} />
        ) : (
          <AppText variant="small" weight="bold" color={palette.textInverse} allowFontScaling={false}>
            {number}
          </AppText>
        )}
      </View>
      {!isLast && <View style={[styles.line, styles.lowerLine]} />}
    </View>
    <Column gap={spacing.sm} isFlexible style={!isLast && { paddingBottom: gap }}>
      {children}
    </Column>
  </Row>
);

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
  },
  iconMarker: { backgroundColor: palette.accentTint },
  line: { width: 2, backgroundColor: palette.accentSoft },
  lowerLine: { flex: 1 },
});

export default TimelineRow;
