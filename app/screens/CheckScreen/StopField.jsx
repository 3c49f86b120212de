import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton.jsx';
import TextField from '../../components/TextField.jsx';
import { palette } from '../../constants/theme.js';
import { isEntryBlank, isEntryUnresolved } from './formValues.js';

const StopField = ({ control, index, onActivate, onSubmit, onOpenMenu }) => {
  const { t } = useTranslation();
  // Blank fields are skipped, so only a form without any stop is invalid.
  const validateEntry = (_, { stops }) =>
    index > 0 || !stops.every(({ entry }) => isEntryBlank(entry)) || t('check.form.stopRequired');
  const {
    field: { ref, value: entry, onChange },
    fieldState: { error },
  } = useController({ control, name: `stops.${index}.entry`, rules: { validate: validateEntry } });

  const label = t('check.form.stop', { number: index + 1 });
  const setText = (text) => {
    onChange({ text, place: null });
    onActivate();
  };
  const accessory = isEntryUnresolved(entry) ? (
    <IconButton
      icon="close-circle"
      size={20}
      color={palette.textMuted}
      label={t('common.clearField', { field: label })}
      onPress={() => setText('')}
    />
  ) : (
    <IconButton
      icon="ellipsis-vertical"
      size={18}
      label={t('check.form.stopOptions', { number: index + 1 })}
      onPress={onOpenMenu}
    />
  );

  return (
    <TextField
      ref={ref}
      aria-label={label}
      placeholder={t('check.form.placeholder')}
      value={entry.text}
      error={error?.message}
      accessory={accessory}
      autoCorrect={false}
      enterKeyHint="search"
      selectTextOnFocus={Boolean(entry.place)}
      onChangeText={setText}
      onFocus={onActivate}
      onSubmitEditing={onSubmit}
    />
  );
};

export default StopField;
