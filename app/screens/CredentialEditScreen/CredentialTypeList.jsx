import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import CredentialMark from '../../components/CredentialMark.jsx';
import OptionRow from '../../components/OptionRow.jsx';
import { scrollBodyProps } from '../../components/ScrollBody.jsx';
import SearchField from '../../components/SearchField.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { toCredentialType } from '../../domain/credentialRecords.js';
import { getCredentialKey } from '../../domain/credentialState.js';
import { createTextSearch } from '../../domain/textSearch.js';
import { useCredentialDescriber } from '../../hooks/useCredentialDescriber.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRecords } from '../../hooks/useRecords.js';

/** The known schemes, then the zones that require a credential, with a search by name or country. */
const CredentialTypeList = ({ selectedKey, onSelect }) => {
  const { t } = useTranslation();
  const { compareTexts, formatCountry } = useFormat();
  const describeCredential = useCredentialDescriber();
  const schemes = useRecords('credential_schemes');
  const zones = useRecords('zones');
  const [query, setQuery] = useState('');

  const allSections = useMemo(() => {
    const toOptions = (types) =>
      types
        .filter(Boolean)
        .map((type) => {
          const { name, country } = describeCredential(type);
          return { key: getCredentialKey(type), type, name, country, countryName: formatCountry(country) };
        })
        .sort(
          (first, second) =>
            compareTexts(first.countryName, second.countryName) || compareTexts(first.name, second.name),
        );
    const createSearch = (types) =>
      createTextSearch(toOptions(types), ({ name, countryName }) => `${name} ${countryName}`);
    return [
      {
        key: 'schemes',
        title: t('credentials.schemes'),
        search: createSearch(schemes.map((scheme) => toCredentialType({ scheme }))),
      },
      {
        key: 'zones',
        title: t('credentials.singleZones'),
        search: createSearch(zones.map((zone) => toCredentialType({ zone }))),
      },
    ];
  }, [t, schemes, zones, describeCredential, compareTexts, formatCountry]);

  const sections = allSections
    .map((section) => ({ ...section, data: section.search(query) }))
    .filter(({ data }) => data.length > 0);

  const renderOption = ({ item: { key, type, name, country, countryName } }) => (
    <OptionRow
      leading={<CredentialMark country={country} kind={type.kind} size={36} />}
      title={name}
      subtitle={countryName}
      isSelected={key === selectedKey}
      onPress={() => onSelect(type)}
    />
  );

  return (
    <>
      <SearchField
        placeholder={t('credentials.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <SectionList
        {...scrollBodyProps}
        sections={sections}
        renderItem={renderOption}
        renderSectionHeader={({ section }) => <SectionLabel title={section.title} />}
        stickySectionHeadersEnabled={false}
        ListEmptyComponent={
          <AppText color={palette.textSecondary} align="center">
            {t('credentials.noMatch')}
          </AppText>
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  list: { gap: spacing.sm, paddingTop: spacing.sm },
});

export default CredentialTypeList;
