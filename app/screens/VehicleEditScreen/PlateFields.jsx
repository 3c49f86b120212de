import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FieldFrame, { fieldBoxStyles } from '../../components/FieldFrame.jsx';
import FormField from '../../components/FormField.jsx';
import Row from '../../components/Row.jsx';
import SelectField from '../../components/SelectField.jsx';
import TextField from '../../components/TextField.jsx';
import { fontFamilies } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';

/** The countries whose vehicles drive in Europe. An import can store any other. */
const PLATE_COUNTRIES =
  `AD AL AM AT AZ BA BE BG BY CH CY CZ DE DK DZ EE ES FI FR GB GE GI GR HR HU IE IR IS IT KG KZ
  LI LT LU LV MA MC MD ME MK MT NL NO PL PT RO RS RU SE SI SK SM TN TR UA UZ XK`.split(/\s+/);

/** The plate and its country. The plate's error runs under both, where it has room. */
const PlateFields = ({ control, rules, isAutoFocused }) => {
  const { t } = useTranslation();
  const { compareTexts, formatCountry } = useFormat();
  const country = useWatch({ control, name: 'plate_country' });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'plate', rules });

  const countryOptions = useMemo(
    () =>
      [...new Set([...PLATE_COUNTRIES, country])]
        .filter(Boolean)
        .map((code) => ({ value: code, title: formatCountry(code) }))
        .sort((first, second) => compareTexts(first.title, second.title)),
    [country, compareTexts, formatCountry],
  );

  return (
    <FieldFrame error={error?.message}>
      <Row align="flex-start">
        <FormField
          component={SelectField}
          control={control}
          name="plate_country"
          label={t('vehicles.form.country')}
          options={countryOptions}
          placeholder={t('vehicles.form.noCountry')}
          displayText={country ?? '–'}
          style={styles.country}
        />
        <TextField
          ref={ref}
          label={t('vehicles.field.plate')}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          aria-invalid={Boolean(error)}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          autoFocus={isAutoFocused}
          enterKeyHint="done"
          style={styles.plate}
          boxStyle={error && fieldBoxStyles.invalid}
          inputStyle={styles.plateText}
        />
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  country: { flex: 1, minWidth: 92 },
  plate: { flex: 3 },
  plateText: { fontFamily: fontFamilies.semiBold, letterSpacing: 0.4 },
});

export default PlateFields;
