import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormTextField from '../FormTextField.jsx';
import IconButton from '../IconButton.jsx';

const MIN_PASSWORD_LENGTH = 8;

/** The `password` field of a react-hook-form form. `isNew` checks its length and lets the phone suggest one. */
const PasswordField = ({ isNew = false, ...fieldProps }) => {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      name="password"
      label={t('auth.password.label')}
      icon="lock-closed-outline"
      rules={{
        required: t('auth.password.required'),
        minLength: { value: isNew ? MIN_PASSWORD_LENGTH : 1, message: t('errors.password_too_short') },
      }}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          size={22}
          label={t(isRevealed ? 'auth.password.hide' : 'auth.password.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
};

export default PasswordField;
