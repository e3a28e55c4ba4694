import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { INVALID_FIELD_MESSAGES } from '../constants/errorMessages';
import { getErrorMessage } from '../utils/getErrorMessage';

const findFieldError = (error, fieldsByErrorCode) => {
  if (error.code in fieldsByErrorCode) {
    return { name: fieldsByErrorCode[error.code], message: getErrorMessage(error) };
  }
  const name = Object.keys(INVALID_FIELD_MESSAGES).find((key) => error.fieldErrors?.[key]);
  return name && { name, message: INVALID_FIELD_MESSAGES[name] };
};

/**
 * A form that passes its values, parsed by `schema`, to `mutation`. Other options go to `useForm`.
 * A server error that concerns one field moves from `mutation.error` to that field.
 */
export const useMutationForm = ({
  schema,
  mutation,
  fieldsByErrorCode = {},
  onSuccess,
  ...formOptions
}) => {
  const form = useForm({ resolver: zodResolver(schema), ...formOptions });

  const handleError = (error) => {
    const fieldError = findFieldError(error, fieldsByErrorCode);
    if (fieldError) {
      form.setError(fieldError.name, { message: fieldError.message }, { shouldFocus: true });
      mutation.reset();
    }
  };

  const submitForm = form.handleSubmit((values) => {
    // The return key can submit while the button is disabled.
    if (!mutation.isPending) {
      mutation.mutate(values, { onSuccess, onError: handleError });
    }
  });

  return {
    ...form,
    submitForm,
    /** Props for the last text field, whose return key submits. */
    lastFieldProps: { returnKeyType: 'go', onSubmitEditing: submitForm },
    /** Returns props for a text field whose return key moves to the field `name`. */
    getNextFieldProps: (name) => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }),
  };
};
