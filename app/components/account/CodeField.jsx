import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { palette } from '../../constants/theme.js';
import FormTextField from '../FormTextField.jsx';
import IconButton from '../IconButton.jsx';

const CODE_PLACEHOLDER = 'XXXX-XXXX-XXXX';

/** The `code` field of a `useRequestForm` form. The server accepts any case and spacing, or the whole link. */
const CodeField = ({ form, ...fieldProps }) => {
  const { t } = useTranslation();
  const pasteCode = async () => {
    const text = (await Clipboard.getStringAsync()).trim();
    if (text !== '') form.setValue('code', text, { shouldValidate: true });
  };
  return (
    <FormTextField
      control={form.control}
      name="code"
      icon="key-outline"
      placeholder={CODE_PLACEHOLDER}
      rules={{ validate: (code) => code.trim() !== '' || t('auth.code.required') }}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      accessory={
        <IconButton
          icon="clipboard-outline"
          size={22}
          color={palette.accent}
          label={t('auth.code.paste')}
          onPress={pasteCode}
        />
      }
      {...fieldProps}
    />
  );
};

export default CodeField;
