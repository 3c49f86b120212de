import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import { palette, radii, spacing } from '../../constants/theme.js';
import { REQUIRED_VEHICLE_FIELDS } from '../../domain/vehicleFields.js';
import { useFormat } from '../../hooks/useFormat.js';

const EXAMPLE_VEHICLES = [
  { plate: 'TR 4471', class: 'truck', euro_standard: 6, fuel: 'diesel', gross_weight_t: 18 },
  { plate: 'AB 123', class: 'van', euro_standard: 5, fuel: 'petrol', gross_weight_t: 3.5 },
];

/** A small spreadsheet that shows the required columns. It scrolls sideways where it does not fit. */
const ExampleTable = () => {
  const { t } = useTranslation();
  const { formatWeight } = useFormat();
  const rows = EXAMPLE_VEHICLES.map((vehicle) => ({
    ...vehicle,
    class: t(`common.vehicleClass.${vehicle.class}`),
    fuel: t(`common.fuel.${vehicle.fuel}`),
    gross_weight_t: formatWeight(vehicle.gross_weight_t),
  }));

  return (
    <ScrollView horizontal aria-hidden style={styles.table} contentContainerStyle={styles.columns}>
      {REQUIRED_VEHICLE_FIELDS.map((field, index) => (
        <View key={field} style={[styles.column, index > 0 && styles.separated]}>
          <AppText
            variant="caption"
            weight="semiBold"
            color={palette.accent}
            style={[styles.cell, styles.title]}
          >
            {t(`vehicleImport.example.${field}`)}
          </AppText>
          {rows.map((row) => (
            <AppText
              key={row.plate}
              variant="caption"
              color={palette.text}
              style={[styles.cell, styles.value]}
            >
              {row[field]}
            </AppText>
          ))}
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  table: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.border,
  },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1 },
  separated: { borderLeftWidth: 1, borderLeftColor: palette.border },
  cell: { paddingVertical: spacing.sm, paddingHorizontal: 5 },
  title: { backgroundColor: palette.accentTint },
  value: { borderTopWidth: 1, borderTopColor: palette.border },
});

export default ExampleTable;
