import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, palette, radii } from '../constants/theme.js';
import IconButton from './IconButton.jsx';
import TextField from './TextField.jsx';

/** Filters a list. `placeholder` is also its accessibility label. */
const SearchField = ({ placeholder, value, onChangeText, ...fieldProps }) => {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      accessory={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color={palette.textMuted}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
};

const styles = StyleSheet.create({
  box: { minHeight: MIN_TOUCH_TARGET, borderRadius: radii.pill },
});

export default SearchField;
