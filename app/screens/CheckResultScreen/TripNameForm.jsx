import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import FormTextField from '../../components/FormTextField.jsx';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';

const MAX_NAME_LENGTH = 120;

/** `onSave(name)` rejects when the trip could not be stored; the form then stays open with the error. */
const TripNameForm = ({ form: { control, handleSubmit, setError }, onSave }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const formState = useFormState({ control });

  const submitName = handleSubmit((values) =>
    onSave(values.name.trim()).catch((error) => setError('root', { message: getErrorMessage(error) })),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: (value) => value.trim() !== '' || t('trips.nameRequired') }}
        label={t('trips.name')}
        hint={t('trips.nameHint')}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      {formState.errors.root && (
        <Banner tone="danger" icon="alert-circle" message={formState.errors.root.message} />
      )}
      <Button title={t('trips.confirmSave')} isBusy={formState.isSubmitting} onPress={submitName} />
    </>
  );
};

export default TripNameForm;
