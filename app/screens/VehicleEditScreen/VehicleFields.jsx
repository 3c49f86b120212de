import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DateField from '../../components/DateField.jsx';
import FormField from '../../components/FormField.jsx';
import FormTextField from '../../components/FormTextField.jsx';
import Row from '../../components/Row.jsx';
import SelectField from '../../components/SelectField.jsx';
import { spacing } from '../../constants/theme.js';
import { ENGINE_FUELS, EURO_STANDARDS, FUELS } from '../../domain/vehicleFields.js';
import { isZeroEmission } from '../../domain/vehicleFilters.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import { useSettings } from '../../hooks/useSettings.js';
import FieldGroup from './FieldGroup.jsx';
import PlateFields from './PlateFields.jsx';
import { useFieldRules } from './useFieldRules.js';
import VehicleClassField from './VehicleClassField.jsx';

/** The form's fields, as direct children of its scroll view. */
const VehicleFields = ({ control, vehicleId, focusField, onGroupLayout }) => {
  const { t } = useTranslation();
  const { formatEuroStandard } = useFormat();
  const { settings } = useSettings();
  const { today } = useDays();
  const isCompact = useIsCompactScreen();
  const rules = useFieldRules(vehicleId);
  const [vehicleClass, fuel] = useWatch({ control, name: ['class', 'fuel'] });

  const getGroupProps = (...fields) => ({ fields, focusField, onLayout: onGroupLayout });
  const getFieldProps = (name) => ({ control, name, rules: rules[name], label: t(`vehicles.field.${name}`) });
  const toFuelOptions = (fuels) => fuels.map((value) => ({ value, title: t(`common.fuel.${value}`) }));
  const euroOptions = EURO_STANDARDS.map((value) => ({
    value,
    title: formatEuroStandard(value, vehicleClass),
  })).reverse();
  const selectStyle = isCompact ? styles.fullWidth : styles.halfWidth;
  const needsEuroStandard = !isZeroEmission({ fuel });

  return (
    <>
      <FieldGroup {...getGroupProps('plate', 'plate_country')}>
        <PlateFields control={control} rules={rules.plate} isAutoFocused={focusField === 'plate'} />
      </FieldGroup>
      <FieldGroup {...getGroupProps('class')}>
        <FormField component={VehicleClassField} {...getFieldProps('class')} />
      </FieldGroup>
      <FieldGroup {...getGroupProps('fuel', 'euro_standard')}>
        <Row align="flex-start" canWrap style={styles.selects}>
          <FormField
            component={SelectField}
            {...getFieldProps('fuel')}
            options={toFuelOptions(FUELS)}
            style={selectStyle}
          />
          {needsEuroStandard && (
            <FormField
              component={SelectField}
              {...getFieldProps('euro_standard')}
              options={euroOptions}
              style={selectStyle}
            />
          )}
        </Row>
      </FieldGroup>
      {fuel === 'hybrid' && (
        <FieldGroup {...getGroupProps('engine_fuel')}>
          <FormField
            component={SelectField}
            {...getFieldProps('engine_fuel')}
            options={toFuelOptions(ENGINE_FUELS)}
            placeholder={t('vehicles.form.optional')}
            hint={t('vehicles.form.engineFuelHint')}
          />
        </FieldGroup>
      )}
      <FieldGroup {...getGroupProps('gross_weight_t')}>
        <FormTextField
          {...getFieldProps('gross_weight_t')}
          hint={t('vehicles.form.weightHint')}
          suffix={settings.weight_unit}
          inputMode="decimal"
          enterKeyHint="done"
          autoFocus={focusField === 'gross_weight_t'}
        />
      </FieldGroup>
      <FieldGroup {...getGroupProps('first_registered_on')}>
        <FormField
          component={DateField}
          {...getFieldProps('first_registered_on')}
          placeholder={t('vehicles.form.optional')}
          hint={t('vehicles.form.firstRegisteredHint')}
          maxDate={today}
          isClearable
        />
      </FieldGroup>
    </>
  );
};

const styles = StyleSheet.create({
  selects: { rowGap: spacing.md },
  halfWidth: { flex: 1 },
  fullWidth: { width: '100%' },
});

export default VehicleFields;
