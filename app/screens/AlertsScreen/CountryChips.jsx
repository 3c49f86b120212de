import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Chip from '../../components/Chip.jsx';
import { spacing } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';

/** `value` is one of the country codes in `countries`, or null for all. */
const CountryChips = ({ countries, value, onChange }) => {
  const { t } = useTranslation();
  const { compareTexts, formatCountry } = useFormat();
  const options = countries
    .map((code) => ({ code, title: formatCountry(code) }))
    .sort((first, second) => compareTexts(first.title, second.title));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('alerts.countryFilter')}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {[{ code: null, title: t('alerts.allCountries') }, ...options].map(({ code, title }) => (
        <Chip key={title} title={title} isSelected={code === value} onPress={() => onChange(code)} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges, and their hit slop must lie inside the scroll view.
  scroller: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default CountryChips;
