import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateField from '../../components/DateField.jsx';
import FormField from '../../components/FormField.jsx';
import FormTextField from '../../components/FormTextField.jsx';
import { isValidPeriod } from '../../domain/credentialRecords.js';
import CredentialTypeField from './CredentialTypeField.jsx';

const MAX_LABEL_LENGTH = 200;

const CredentialFields = ({ control }) => {
  const { t } = useTranslation();
  const validFrom = useWatch({ control, name: 'valid_from' });
  const validatePeriod = (validTo, values) =>
    isValidPeriod(values.valid_from, validTo) || t('credentials.error.period');

  return (
    <>
      <FormField
        component={CredentialTypeField}
        control={control}
        name="type"
        rules={{ required: t('credentials.error.type') }}
      />

      <FormField
        component={DateField}
        control={control}
        name="valid_from"
        rules={{ deps: 'valid_to' }}
        label={t('credentials.validFrom')}
      />
      <FormField
        component={DateField}
        control={control}
        name="valid_to"
        rules={{ validate: validatePeriod }}
        label={t('credentials.validTo')}
        placeholder={t('credentials.state.noExpiry')}
        hint={t('credentials.validToHint')}
        minDate={validFrom}
        isClearable
      />

      <FormTextField
        control={control}
        name="label"
        label={t('credentials.label')}
        placeholder={t('vehicles.form.optional')}
        maxLength={MAX_LABEL_LENGTH}
        enterKeyHint="done"
      />
    </>
  );
};

export default CredentialFields;
