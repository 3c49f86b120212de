import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat.js';
import ListRow from '../ListRow.jsx';

const PRECISION_ICONS = {
  address: 'location-outline',
  street: 'location-outline',
  postcode: 'mail-outline',
  district: 'business-outline',
  town: 'business-outline',
  pin: 'pin-outline',
  coordinates: 'navigate-outline',
  zone: 'shield-outline',
};

/** A place with its kind and country. Other props go to the `ListRow`. */
const PlaceRow = ({ place, ...rowProps }) => {
  const { t } = useTranslation();
  const { formatCountry } = useFormat();
  const details = [t(`check.precision.${place.precision}`), place.country && formatCountry(place.country)];
  return (
    <ListRow
      icon={PRECISION_ICONS[place.precision]}
      title={place.address}
      subtitle={details.filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
};

export default PlaceRow;
