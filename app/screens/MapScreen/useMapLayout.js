import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import { getZoneSheetHeight } from '../ZoneSheet/sheetHeight.js';

/** Heights in dp of the search bar, and of the controls that span the map under it and at the bottom. */
const REGULAR_HEIGHTS = { searchBar: 56, topControls: 80, bottomControls: 150 };
const COMPACT_HEIGHTS = { searchBar: 48, topControls: 50, bottomControls: 130 };

/** The position of the search bar, and the `padding` that keeps the map's focus clear of the controls. */
export const useMapLayout = ({ hasZoneSheet }) => {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isCompact = useIsCompactScreen();
  const heights = isCompact ? COMPACT_HEIGHTS : REGULAR_HEIGHTS;
  const searchBarTop = insets.top + spacing.sm;
  const searchBarBottom = searchBarTop + heights.searchBar;
  // Above the sheet, a small screen has room for either the search bar or the zone.
  const isSearchBarHidden = hasZoneSheet && isCompact;
  return {
    isSearchBarHidden,
    searchBarTop,
    searchBarHeight: heights.searchBar,
    mapPadding: hasZoneSheet
      ? { top: isSearchBarHidden ? insets.top : searchBarBottom, bottom: getZoneSheetHeight(windowHeight) }
      : { top: searchBarBottom + heights.topControls, bottom: insets.bottom + heights.bottomControls },
  };
};
