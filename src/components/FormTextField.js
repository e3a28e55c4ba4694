import { useController } from 'react-hook-form';

import TextField from './TextField';

/** A `TextField` bound to the react-hook-form field `name`. */
const FormTextField = ({ control, name, ...textFieldProps }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...textFieldProps}
    />
  );
};

export default FormTextField;
