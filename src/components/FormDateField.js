import { useController } from 'react-hook-form';

import DateField from './DateField';

/** A `DateField` bound to the react-hook-form field `name`. `clearable` allows a null value. */
const FormDateField = ({ control, name, clearable = false, ...dateFieldProps }) => {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <DateField
      value={value}
      onChange={onChange}
      onClear={clearable ? () => onChange(null) : undefined}
      error={error?.message}
      {...dateFieldProps}
    />
  );
};

export default FormDateField;
