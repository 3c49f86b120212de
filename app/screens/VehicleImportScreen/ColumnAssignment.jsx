import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Column from '../../components/Column.jsx';
import ListRow from '../../components/ListRow.jsx';
import SelectField from '../../components/SelectField.jsx';
import { spacing } from '../../constants/theme.js';
import { getCell } from '../../domain/vehicleCsv/readTable.js';
import { VEHICLE_FIELDS } from '../../domain/vehicleFields.js';
import { useImportErrorText } from './useImportErrorText.js';

const SAMPLE_ROW_COUNT = 20;
const MAX_TITLE_LENGTH = 40;

/** Which column holds which field. Fields with a column error are shown even while the card is closed. */
const ColumnAssignment = ({ table, columns, errors, onAssign }) => {
  const { t } = useTranslation();
  const getErrorText = useImportErrorText();
  const [isOpen, setIsOpen] = useState(false);
  // A field stays in view after its error is resolved, so that the user sees the choice they made.
  const [initialErrorFields] = useState(() => errors.map(({ field }) => field));

  const columnNames = table.titles.map(
    (title, index) => title || t('vehicleImport.columnNumber', { number: index + 1 }),
  );
  const options = columnNames.map((name, index) => {
    const sample = table.rows
      .slice(0, SAMPLE_ROW_COUNT)
      .map((row) => getCell(row, index))
      .find(Boolean);
    return { value: index, title: (sample ? `${name} · ${sample}` : name).slice(0, MAX_TITLE_LENGTH) };
  });
  const unusedTitles = table.titles.filter(
    (title, index) => title && !Object.values(columns).includes(index),
  );
  const findError = (field) => errors.find((error) => error.field === field);
  const shownFields = VEHICLE_FIELDS.filter(
    (field) => isOpen || initialErrorFields.includes(field) || findError(field),
  );

  return (
    <Card style={[styles.card, shownFields.length > 0 && styles.withFields]}>
      <ListRow
        icon="grid-outline"
        title={t('vehicleImport.columns')}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <AppText variant="small" numberOfLines={2}>
          {unusedTitles.length > 0
            ? t('vehicleImport.unusedColumns', { titles: unusedTitles.join(', ') })
            : t('vehicleImport.checkColumns')}
        </AppText>
      </ListRow>
      <Column>
        {shownFields.map((field) => (
          <SelectField
            key={field}
            label={t(`vehicles.field.${field}`)}
            options={options}
            value={columns[field]}
            onChange={(columnIndex) => onAssign(field, columnIndex)}
            placeholder={t('vehicleImport.noColumn')}
            error={findError(field) && getErrorText(findError(field))}
          />
        ))}
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  withFields: { paddingBottom: spacing.lg },
});

export default ColumnAssignment;
