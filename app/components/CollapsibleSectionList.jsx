import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useIdSelection } from '../hooks/useIdSelection.js';
import Button from './Button.jsx';
import { getSyncedListProps } from './syncedListProps.jsx';

const COLLAPSED_ROW_COUNT = 3;

/**
 * A screen's body: a `header`, then `sections`, each with a `key`, `entries` and an optional `footer`.
 * A long section starts collapsed, so that the later ones are within reach however large the fleet is.
 */
const CollapsibleSectionList = ({ header, sections, ...listProps }) => {
  const { t } = useTranslation();
  const { selectedIds: expandedKeys, toggleId: toggleKey } = useIdSelection();
  // Collapsing a single row would save no space.
  const isCollapsible = ({ entries }) => entries.length > COLLAPSED_ROW_COUNT + 1;

  const toListSection = (section) => ({
    ...section,
    data:
      isCollapsible(section) && !expandedKeys.has(section.key)
        ? section.entries.slice(0, COLLAPSED_ROW_COUNT)
        : section.entries,
  });

  const renderFooter = ({ section }) => {
    const isExpanded = expandedKeys.has(section.key);
    if (!isCollapsible(section)) return section.footer || null;
    return (
      <>
        <Button
          variant="link"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          title={isExpanded ? t('fleet.showFewer') : t('fleet.showAll', { total: section.entries.length })}
          aria-expanded={isExpanded}
          onPress={() => toggleKey(section.key)}
        />
        {section.footer}
      </>
    );
  };

  return (
    <SectionList
      {...getSyncedListProps(header)}
      sections={sections.map(toListSection)}
      renderSectionFooter={renderFooter}
      stickySectionHeadersEnabled={false}
      {...listProps}
    />
  );
};

export default CollapsibleSectionList;
