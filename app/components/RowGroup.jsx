import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme.js';
import Card from './Card.jsx';
import Divider from './Divider.jsx';

/** A card of rows with a divider between each pair. */
const RowGroup = ({ variant, style, children }) => (
  <Card variant={variant} style={[styles.group, style]}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  group: { paddingVertical: 2, paddingHorizontal: spacing.md + 2 },
});

export default RowGroup;
