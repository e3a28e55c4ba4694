import FormTextField from '../FormTextField';

const ChildNameField = (fieldProps) => (
  <FormTextField
    name="name"
    label="Name or nickname"
    autoCapitalize="words"
    autoComplete="off"
    autoCorrect={false}
    {...fieldProps}
  />
);

export default ChildNameField;
