import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useErrorMessage } from './useErrorMessage.js';

/**
 * A react-hook-form form that is sent to the server by `sendRequest(values)`. A refusal that names one of
 * the form's fields is shown at that field; any other failure is returned as `errorCode`.
 */
export const useRequestForm = ({ defaultValues, sendRequest }) => {
  const getErrorMessage = useErrorMessage();
  const { control, getValues, setValue, setFocus, setError, handleSubmit, formState } = useForm({
    defaultValues,
  });
  const { isSubmitting, errors } = formState;

  const sendValues = async (values) => {
    Keyboard.dismiss();
    try {
      await sendRequest(values.email ? { ...values, email: values.email.trim() } : values);
    } catch (error) {
      if (error.field in defaultValues) setError(error.field, { message: getErrorMessage(error) });
      else setError('root.request', { type: error.code ?? 'unknown' });
    }
  };

  return {
    control,
    getValues,
    setValue,
    setFocus,
    isSubmitting,
    errorCode: errors.root?.request?.type,
    // The keyboard's return key stays active during a request, and a one-time code must be sent once.
    submit: () => !isSubmitting && handleSubmit(sendValues)(),
  };
};
