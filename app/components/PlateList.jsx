import { useTranslation } from 'react-i18next';
import Badge from './Badge.jsx';
import Plate from './Plate.jsx';
import Row from './Row.jsx';

/** The first few plates of `vehicles`, and the count of the rest. */
const PlateList = ({ vehicles, maxCount = 3, style }) => {
  const { t } = useTranslation();
  return (
    <Row gap={6} canWrap style={style}>
      {vehicles.slice(0, maxCount).map((vehicle) => (
        <Plate key={vehicle.id} vehicle={vehicle} isCompact />
      ))}
      {vehicles.length > maxCount && (
        <Badge text={t('common.morePlates', { count: vehicles.length - maxCount })} />
      )}
    </Row>
  );
};

export default PlateList;
