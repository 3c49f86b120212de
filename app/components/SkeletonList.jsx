import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Card from './Card.jsx';
import Column from './Column.jsx';
import Row from './Row.jsx';

const ROW_OPACITIES = [1, 0.8, 0.55, 0.3];

/** The loading state of a list of cards. `message` says what is loading. */
const SkeletonList = ({ message }) => (
  <Column accessible role="progressbar" aria-label={message}>
    {ROW_OPACITIES.map((opacity) => (
      <Card key={opacity} style={{ opacity }}>
        <Row>
          <View style={styles.tile} />
          <Column gap={spacing.sm} isFlexible>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </Column>
        </Row>
      </Card>
    ))}
    <AppText variant="small" align="center">
      {message}
    </AppText>
  </Column>
);

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: radii.tile, backgroundColor: palette.skeleton },
  line: { width: '80%', height: 10, borderRadius: radii.pill, backgroundColor: palette.skeleton },
  titleLine: { width: '55%', height: 14 },
});

export default SkeletonList;
