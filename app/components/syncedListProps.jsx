import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import { scrollBodyProps } from './ScrollBody.jsx';
import StatusBanners from './StatusBanners.jsx';
import SyncRefreshControl from './SyncRefreshControl.jsx';

/**
 * Returns the props of a `FlatList` or `SectionList` of synced records that is a screen's body: pull to
 * refresh, and the status banners above `header`.
 */
export const getSyncedListProps = (header) => ({
  ...scrollBodyProps,
  keyboardDismissMode: 'on-drag',
  refreshControl: <SyncRefreshControl />,
  ListHeaderComponent: (
    <>
      <StatusBanners />
      {header}
      <View />
    </>
  ),
  ListHeaderComponentStyle: styles.header,
});

const styles = StyleSheet.create({
  // The gap before the header's last, empty view replaces the list's gap, so an empty header takes no space.
  header: { gap: spacing.md, marginBottom: -spacing.md },
});
