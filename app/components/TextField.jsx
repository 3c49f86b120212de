import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { palette, typography } from '../constants/theme.js';
import AppText from './AppText.jsx';
import FieldFrame, { fieldBoxStyles } from './FieldFrame.jsx';
import Icon from './Icon.jsx';

/**
 * A labelled text input. `suffix` is a unit, and `accessory` is an `IconButton` at the end of the box.
 * Other props, `ref` included, go to the `TextInput`.
 */
const TextField = ({
  label,
  error,
  hint,
  icon,
  suffix,
  accessory,
  style,
  boxStyle,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          fieldBoxStyles.box,
          isFocused && fieldBoxStyles.focused,
          Boolean(error) && fieldBoxStyles.invalid,
          accessory && styles.withAccessory,
          boxStyle,
        ]}
      >
        {icon && <Icon name={icon} size={20} color={isFocused ? palette.accent : palette.textMuted} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.textMuted}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputStyle]}
          {...inputProps}
        />
        {Boolean(suffix) && <AppText color={palette.textSecondary}>{suffix}</AppText>}
        {accessory}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  withAccessory: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: palette.text,
    includeFontPadding: false,
  },
});

export default TextField;
