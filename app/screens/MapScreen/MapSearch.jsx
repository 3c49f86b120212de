import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, TextInput } from 'react-native';
import CountBadge from '../../components/CountBadge.jsx';
import IconButton from '../../components/IconButton.jsx';
import PlaceSuggestions from '../../components/places/PlaceSuggestions.jsx';
import Row from '../../components/Row.jsx';
import { COMPACT_FONT_SCALE, palette, shadows, spacing, typography } from '../../constants/theme.js';
import { usePlaceSearch } from '../../hooks/usePlaceSearch.js';
import { useUnreadAlertCount } from '../../hooks/useUnreadAlertCount.js';

const MenuButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();
  const label = [t('common.openMenu'), unreadCount > 0 && t('common.unreadCount', { count: unreadCount })];
  const openMenu = () => {
    Keyboard.dismiss();
    navigation.dispatch(DrawerActions.openDrawer());
  };
  return (
    <IconButton
      icon="menu-outline"
      size={28}
      color={palette.text}
      label={label.filter(Boolean).join(', ')}
      onPress={openMenu}
    >
      {unreadCount > 0 && <CountBadge count={unreadCount} size={18} style={styles.unreadBadge} />}
    </IconButton>
  );
};

/** The floating bar with the menu button, and the suggestions under it while `isSearching`. */
const MapSearch = ({ height, isSearching, onSearchingChange, onSelect, onClear }) => {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [query, setQuery] = useState('');
  const search = usePlaceSearch(isSearching ? query : '');

  const changeQuery = (text) => {
    setQuery(text);
    onSearchingChange(text.trim() !== '');
  };
  const selectPlace = (place) => {
    inputRef.current.blur();
    setQuery(place.address);
    onSearchingChange(false);
    onSelect(place);
  };
  const clearSearch = () => {
    changeQuery('');
    onClear();
  };
  // While a search runs, the list still shows the results of the previous query.
  const submitSearch = () =>
    search.status !== 'searching' && search.places[0] && selectPlace(search.places[0]);

  return (
    <>
      <Row gap={spacing.xs} style={[styles.bar, { height }]}>
        <MenuButton />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('map.search')}
          placeholder={t('map.search')}
          placeholderTextColor={palette.textMuted}
          value={query}
          onChangeText={changeQuery}
          onFocus={() => changeQuery(query)}
          onSubmitEditing={submitSearch}
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.input}
        />
        {query === '' ? (
          <IconButton
            icon="search"
            size={22}
            color={palette.accent}
            label={t('map.startSearch')}
            onPress={() => inputRef.current.focus()}
          />
        ) : (
          <IconButton icon="close" label={t('common.clearSearch')} onPress={clearSearch} />
        )}
      </Row>
      {search.status !== 'idle' && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionContent}
        >
          <PlaceSuggestions search={search} onSelect={selectPlace} />
        </ScrollView>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.xs,
    borderRadius: 18,
    backgroundColor: palette.surface,
    ...shadows.floating,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: palette.text,
    includeFontPadding: false,
  },
  unreadBadge: { position: 'absolute', top: 5, right: 2 },
  // The margins leave room for the card's shadow inside the scroll view.
  suggestions: { flexGrow: 0, marginHorizontal: -spacing.lg },
  suggestionContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});

export default MapSearch;
