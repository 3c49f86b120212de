import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow.jsx';
import PlaceRow from '../../components/places/PlaceRow.jsx';
import PlaceSuggestions from '../../components/places/PlaceSuggestions.jsx';
import { getPlaceKey } from '../../domain/trips/places.js';
import { usePlaceSearch } from '../../hooks/usePlaceSearch.js';

/** Search results for `query` or, before there is one, the recent stops. */
const StopSuggestions = ({ query, recentPlaces, onSelect, onChooseOnMap, style }) => {
  const { t } = useTranslation();
  const search = usePlaceSearch(query);
  return (
    <PlaceSuggestions search={search} onSelect={onSelect} style={style}>
      {search.status === 'idle' &&
        recentPlaces.map((place) => (
          <PlaceRow
            key={getPlaceKey(place)}
            place={place}
            icon="time-outline"
            tone="neutral"
            onPress={() => onSelect(place)}
          />
        ))}
      <ListRow icon="map-outline" title={t('check.form.chooseOnMap')} onPress={onChooseOnMap} />
    </PlaceSuggestions>
  );
};

export default StopSuggestions;
