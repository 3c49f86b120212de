import { useController } from 'react-hook-form';

/** Binds a field component with `value`, `onChange` and `error` props, such as `SelectField`, to react-hook-form. */
const FormField = ({ component: Field, control, name, rules, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Field value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...fieldProps} />
  );
};

export default FormField;
