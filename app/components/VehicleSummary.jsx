import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme.js';
import { vehicleClassIcons } from '../constants/vehicleGlyphs.js';
import { useFormat } from '../hooks/useFormat.js';
import AppText from './AppText.jsx';
import IconTile from './IconTile.jsx';
import Plate from './Plate.jsx';
import Row from './Row.jsx';

/** The class icon, the plate and the technical data, as the flexible part of a row. */
const VehicleSummary = ({ vehicle }) => {
  const { formatVehicle } = useFormat();
  return (
    <>
      <IconTile icon={vehicleClassIcons[vehicle.class]} />
      <Row gap={spacing.sm} canWrap style={styles.details}>
        <Plate vehicle={vehicle} />
        <AppText variant="small">{formatVehicle(vehicle)}</AppText>
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  details: { flex: 1, rowGap: 2 },
});

export default VehicleSummary;
