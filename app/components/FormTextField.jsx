import { useController } from 'react-hook-form';
import TextField from './TextField.jsx';

/** A `TextField` bound to react-hook-form. A failed rule's message is shown as the field's error. */
const FormTextField = ({ control, name, rules, ...fieldProps }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...fieldProps}
    />
  );
};

export default FormTextField;
