import { useTranslation } from 'react-i18next';
import FormTextField from '../FormTextField.jsx';

// Keyboards append a space to a completed word. `useRequestForm` trims it before sending.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** The `email` field of a react-hook-form form. */
const EmailField = (fieldProps) => {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.email.label')}
      icon="mail-outline"
      rules={{
        required: t('auth.email.required'),
        pattern: { value: EMAIL_PATTERN, message: t('auth.email.invalid') },
      }}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export default EmailField;
