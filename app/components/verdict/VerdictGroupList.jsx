import { StyleSheet } from 'react-native';
import { groupByVerdictStatus } from '../../domain/fleet/zoneAccess.js';
import AppText from '../AppText.jsx';
import Row from '../Row.jsx';
import VerdictBadge from './VerdictBadge.jsx';
import CollapsibleSectionList from '../CollapsibleSectionList.jsx';
import ResultFootNotes from './ResultFootNotes.jsx';

/** A screen's body that lists `entries` (each with an `id` and a `verdict`) by status, worst first. */
const VerdictGroupList = ({ entries, renderEntry, formatCount, renderGroupFooter, ...listProps }) => {
  const sections = groupByVerdictStatus(entries).map((group) => ({
    ...group,
    key: group.status,
    footer: renderGroupFooter?.(group),
  }));

  const renderHeader = ({ section }) => (
    <Row isSpread accessible role="heading" style={styles.header}>
      <VerdictBadge verdict={section} style={styles.badge} />
      <AppText variant="small" style={styles.count}>
        {formatCount(section.entries.length)}
      </AppText>
    </Row>
  );

  return (
    <CollapsibleSectionList
      sections={sections}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => renderEntry(item)}
      renderSectionHeader={renderHeader}
      ListFooterComponent={ResultFootNotes}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: 2 },
  badge: { flexShrink: 1 },
  count: { flexShrink: 0 },
});

export default VerdictGroupList;
