import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import DataAgeLabel from '../../components/DataAgeLabel.jsx';
import DaySwitch from '../../components/DaySwitch.jsx';
import Divider from '../../components/Divider.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/Screen.jsx';
import { scrollBodyProps } from '../../components/ScrollBody.jsx';
import SearchField from '../../components/SearchField.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import ZoneRow from '../../components/ZoneRow.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { useOpenZone } from '../../hooks/useOpenZone.js';
import { useShownDay } from '../../hooks/useShownDay.js';
import { useZoneSections } from './useZoneSections.js';

const renderSectionHeader = ({ section }) => (
  <SectionLabel
    title={section.title}
    accessory={<AppText variant="caption">{section.data.length}</AppText>}
    style={styles.sectionHeader}
  />
);

/** Every zone by country. It is also the screen reader's alternative to the map. */
const ZoneListScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const openZone = useOpenZone();
  const [query, setQuery] = useState('');
  const [date, setDate] = useShownDay(route.params?.date);
  const sections = useZoneSections({ query, date });

  const coverageButton = (
    <Button variant="link" title={t('map.list.coverage')} onPress={() => navigation.navigate('Coverage')} />
  );

  return (
    <Screen
      title={t('map.list.title')}
      isWhite
      headerContent={<SearchField placeholder={t('map.list.search')} value={query} onChangeText={setQuery} />}
    >
      <SectionList
        {...scrollBodyProps}
        sections={sections}
        keyExtractor={({ zone }) => zone.id}
        renderItem={({ item }) => <ZoneRow {...item} onPress={() => openZone(item.zone.id, date)} />}
        renderSectionHeader={renderSectionHeader}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={sections.length > 0 && <DaySwitch value={date} onChange={setDate} />}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('map.list.noMatchTitle')}
            message={t('map.list.noMatchMessage')}
          />
        }
        ListFooterComponent={
          <>
            {coverageButton}
            <DataAgeLabel />
          </>
        }
        stickySectionHeadersEnabled
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: spacing.md },
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.xs, backgroundColor: palette.surface },
});

export default ZoneListScreen;
