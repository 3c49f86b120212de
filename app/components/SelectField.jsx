import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { palette, spacing } from '../constants/theme.js';
import AppText from './AppText.jsx';
import FieldFrame, { fieldBoxStyles } from './FieldFrame.jsx';
import Icon from './Icon.jsx';

/**
 * Opens the platform's picker. `options` is a list of `{ value, title }`; no selection is null.
 * `displayText` replaces the selected title in a narrow box.
 */
const SelectField = ({
  label,
  options,
  value,
  onChange,
  placeholder,
  displayText,
  error,
  hint,
  isDisabled = false,
  style,
}) => {
  const { t } = useTranslation();
  const placeholderText = placeholder ?? t('common.choose');
  const selectedOption = options.find((option) => option.value === value);
  // Android's picker takes no accessibility value, and its label replaces the selected text.
  const pickerLabel =
    Platform.OS === 'android' && selectedOption ? `${label}, ${selectedOption.title}` : label;
  const selectItem = (itemValue) => {
    const nextValue = options.find((option) => String(option.value) === itemValue)?.value ?? null;
    if (nextValue !== value) onChange(nextValue);
  };
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View>
        <View aria-hidden style={[fieldBoxStyles.box, styles.box, Boolean(error) && fieldBoxStyles.invalid]}>
          <AppText
            numberOfLines={1}
            color={selectedOption ? palette.text : palette.textMuted}
            style={styles.value}
          >
            {displayText ?? selectedOption?.title ?? placeholderText}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </View>
        <PickerSelect
          items={options.map((option) => ({ label: option.title, value: String(option.value) }))}
          placeholder={{ label: placeholderText, value: '' }}
          value={selectedOption ? String(selectedOption.value) : ''}
          onValueChange={selectItem}
          disabled={isDisabled}
          touchableDoneProps={{ accessibilityRole: 'button', hitSlop: spacing.md }}
          doneText={t('common.done')}
          pickerProps={{ accessibilityLabel: pickerLabel, prompt: label }}
          touchableWrapperProps={{
            accessibilityRole: 'combobox',
            'aria-label': label,
            'aria-valuetext': selectedOption?.title,
            style: pickerStyles.viewContainer,
          }}
          style={pickerStyles}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between' },
  // On a phone, a growing text would stretch a field without a width over the field beside it.
  value: { flexShrink: 1 },
});

// The picker's own input is invisible and covers the box, so that the box looks the same on every platform.
const invisibleInput = { height: '100%', opacity: 0 };
const pickerStyles = StyleSheet.create({
  viewContainer: { position: 'absolute', inset: 0 },
  inputIOS: invisibleInput,
  // TalkBack skips a view whose opacity is 0.
  inputAndroid: { ...invisibleInput, opacity: 0.01 },
  inputWeb: invisibleInput,
  // The library's arrows to the previous and next field have no function here.
  chevronContainer: { display: 'none' },
  modalViewMiddle: { justifyContent: 'flex-end' },
  done: { color: palette.accent },
});

export default SelectField;
