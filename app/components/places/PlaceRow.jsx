import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat.js';
import AppText from '../AppText.jsx';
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

/** Returns `text` with the first occurrence of `query` in bold. */
const emphasizeMatch = (text, query) => {
  const start = query ? text.toLowerCase().indexOf(query.toLowerCase()) : -1;
  if (start === -1) return text;
  const end = start + query.length;
  return (
    <>
      {text.slice(0, start)}
      <AppText weight="bold">{text.slice(start, end)}</AppText>
      {text.slice(end)}
    </>
  );
};

/** A place with its kind and country. Other props go to the `ListRow`. */
const PlaceRow = ({ place, query, ...rowProps }) => {
  const { t } = useTranslation();
  const { formatCountry } = useFormat();
  const details = [t(`check.precision.${place.precision}`), place.country && formatCountry(place.country)]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      icon={PRECISION_ICONS[place.precision]}
      title={emphasizeMatch(place.address, query)}
      subtitle={details}
      label={`${place.address}, ${details}`}
      {...rowProps}
    />
  );
};

export default PlaceRow;
