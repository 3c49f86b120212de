import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette, shadows } from '../../constants/theme.js';
import { getPlaceKey } from '../../domain/trips/places.js';
import ListRow from '../ListRow.jsx';
import RowGroup from '../RowGroup.jsx';
import PlaceRow from './PlaceRow.jsx';

/** The card for the result of `usePlaceSearch`. `children` are further rows. It does not scroll by itself. */
const PlaceSuggestions = ({ search: { query, places, status, retry }, onSelect, style, children }) => {
  const { t } = useTranslation();
  if (status === 'idle' && !children) return null;
  return (
    <RowGroup variant="outlined" style={[styles.card, style]}>
      {places.map((place) => (
        <PlaceRow key={getPlaceKey(place)} place={place} query={query} onPress={() => onSelect(place)} />
      ))}
      {status === 'searching' && places.length === 0 && (
        <ListRow
          leading={<ActivityIndicator color={palette.accent} style={styles.spinner} />}
          title={t('check.search.searching')}
        />
      )}
      {status === 'done' && places.length === 0 && (
        <ListRow
          icon="search-outline"
          tone="neutral"
          title={t('check.search.noResults')}
          subtitle={t('check.search.noResultsHint')}
        />
      )}
      {status === 'needs_connection' && (
        <ListRow
          icon="cloud-offline-outline"
          tone="warning"
          title={t('check.search.needsConnection')}
          subtitle={t('check.search.needsConnectionHint')}
          trailingIcon="refresh"
          accessibilityHint={t('common.tryAgain')}
          onPress={retry}
        />
      )}
      {children}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  card: shadows.floating,
  spinner: { width: 36 },
});

export default PlaceSuggestions;
