import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import Button from '../components/Button.jsx';
import ModalSheet from '../components/ModalSheet.jsx';
import { palette } from '../constants/theme.js';
import { languageDetails } from '../locales/languageDetails.js';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const parseValue = (value, mode) => DateTime.fromFormat(value, VALUE_FORMATS[mode]).toJSDate();
const formatValue = (date, mode) => DateTime.fromJSDate(date).toFormat(VALUE_FORMATS[mode]);

const getDateLimits = ({ minDate, maxDate }) => ({
  minimumDate: minDate ? parseValue(minDate, 'date') : undefined,
  maximumDate: maxDate ? parseValue(maxDate, 'date') : undefined,
});

// The library's component reopens Android's dialog on every render, so the dialog is opened once, imperatively.
const AndroidDatePicker = ({ mode, value, onChange, onClose, ...limits }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value, mode),
      is24Hour: true,
      ...getDateLimits(limits),
      onValueChange: (_event, date) => {
        onClose();
        onChange(formatValue(date, mode));
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    // `dismiss` rejects when the activity is gone, and the dialog with it.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => {});
  }, [mode]);
  return null;
};

const IosDateWheel = ({ mode, value, onConfirm, ...limits }) => {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => parseValue(value, mode));
  return (
    <>
      <DateTimePicker
        testID="date-wheel"
        mode={mode}
        display="spinner"
        value={date}
        locale={languageDetails[i18n.language].locale}
        themeVariant="light"
        accentColor={palette.accent}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.wheel}
        {...getDateLimits(limits)}
      />
      <Button title={t('common.done')} onPress={() => onConfirm(formatValue(date, mode))} />
    </>
  );
};

const IosDatePicker = ({ title, onChange, onClose, ...wheelProps }) => {
  const confirmValue = (value) => {
    onClose();
    onChange(value);
  };
  return (
    <ModalSheet title={title} onClose={onClose}>
      <IosDateWheel onConfirm={confirmValue} {...wheelProps} />
    </ModalSheet>
  );
};

/**
 * The platform's picker, open while it is mounted. Props: `mode` (`date` or `time`), `title`, `value`
 * (`YYYY-MM-DD` or `HH:mm`), `minDate`, `maxDate`, `onChange` and `onClose`.
 */
const NativeDatePicker = Platform.select({ android: AndroidDatePicker, ios: IosDatePicker });

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});

export default NativeDatePicker;
