import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../constants/theme.js';
import { useServices } from '../context/ServicesContext.jsx';
import { useDays } from '../hooks/useDays.js';
import { useFormat } from '../hooks/useFormat.js';
import AppText from './AppText.jsx';
import FieldFrame, { fieldBoxStyles } from './FieldFrame.jsx';
import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';
import Touchable from './Touchable.jsx';

// iOS shows the nearest limit for a date outside the limits, but reports no change.
const clampDate = (date, minDate, maxDate) => {
  if (minDate && date < minDate) return minDate;
  return maxDate && date > maxDate ? maxDate : date;
};

/** A `YYYY-MM-DD` value, or null. `isClearable` adds a button that sets it back to null. */
const DateField = ({
  label,
  value,
  onChange,
  placeholder,
  minDate,
  maxDate,
  isClearable = false,
  isDisabled = false,
  error,
  hint,
  style,
}) => {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useFormat();
  const { today } = useDays();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value ? formatDate(value) : (placeholder ?? t('common.choose'));
  const canClear = isClearable && Boolean(value) && !isDisabled;
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          fieldBoxStyles.box,
          Boolean(error) && fieldBoxStyles.invalid,
          canClear && styles.withClearButton,
        ]}
      >
        <Touchable
          label={`${label}, ${text}`}
          isDisabled={isDisabled}
          onPress={() => setIsPickerOpen(true)}
          style={styles.opener}
        >
          <Icon name="calendar-outline" size={20} color={palette.textMuted} />
          <AppText color={value ? palette.text : palette.textMuted} style={fieldBoxStyles.value}>
            {text}
          </AppText>
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            size={20}
            color={palette.textMuted}
            label={t('common.clearField', { field: label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={label}
          value={clampDate(value ?? minDate ?? today, minDate, maxDate)}
          minDate={minDate}
          maxDate={maxDate}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  withClearButton: { paddingRight: 0 },
  opener: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10 },
});

export default DateField;
